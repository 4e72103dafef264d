import type { Journal } from '@/entities/journal';
import { localChange, type Entry } from '@/entities/journal/lib/entry';
import type { KeptText } from '@/entities/journal/lib/schemas';

export interface TextOwner {
  kind: 'moment' | 'story';
  id: string;
}

/** Restoring swaps the two texts, so that the one replaced is kept in turn. */
export async function settleKeptText(
  journal: Journal,
  { kind, id }: TextOwner,
  kept: KeptText,
  choice: 'restore' | 'discard'
): Promise<void> {
  await journal.loadAll();
  await journal.commit(() => {
    const entry = journal.entry(kind, id);
    if (!entry) return [];
    const { record } = entry;
    const keptTexts = record.keptTexts.filter(
      ({ field, text }) => field !== kept.field || text !== kept.text
    );
    if (keptTexts.length === record.keptTexts.length) return [];
    let next = { ...record, keptTexts };
    if (choice === 'restore') {
      const text =
        'text' in record
          ? record.text
          : record[kept.field === 'transcript' ? 'transcript' : 'note'];
      if (text?.trim())
        keptTexts.push({
          field: kept.field,
          text,
          updatedAt: record.updatedAt,
        });
      next = { ...next, [kept.field]: kept.text };
      if ('state' in next && next.state === 'empty') next.state = 'draft';
    }
    return [localChange(kind, entry, next, journal.author()) as Entry];
  });
}
