export function FinishLastWeekCard(): null {
  return null;
}
