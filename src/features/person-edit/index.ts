export function PersonFormSheet(_props: {
  personId?: string;
  initialName?: string;
  onSaved?: (personId: string) => void;
  onClose: () => void;
}): null {
  return null;
}
