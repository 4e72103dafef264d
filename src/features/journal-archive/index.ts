export function ArchiveSettings(_props: {
  beforeExport: () => Promise<void>;
}): null {
  return null;
}
