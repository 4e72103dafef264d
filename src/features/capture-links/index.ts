export function LinkHandler(): null {
  return null;
}
