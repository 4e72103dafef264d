import type { Journal } from '@/entities/journal';
import { LIMITS } from '@/entities/journal/lib/limits';
import {
  certainTags,
  openMentions,
} from '@/entities/journal/lib/mention-review';
import { blankMoment } from '@/entities/journal/lib/moment';
import type { Moment, Person } from '@/entities/journal/lib/schemas';
import type { InboxFiles } from '@/shared/device/inbox-files.types';
import { cutIndex } from '@/shared/lib/text';
import { inboxEntrySchema, type InboxEntry } from './entry';

function splitIntoNotes(text: string): string[] {
  const notes: string[] = [];
  for (let rest = text; rest;) {
    const end = cutIndex(rest, LIMITS.noteCharacters);
    notes.push(rest.slice(0, end));
    rest = rest.slice(end).trimStart();
  }
  return notes;
}

function momentsFrom(entry: InboxEntry, people: Person[]): Moment[] {
  return splitIntoNotes(entry.text).map((note, part) => {
    // The same ids on a replay, and in reading order within one instant.
    const id = `${entry.id}-${String(part).padStart(4, '0')}`;
    const moment = { ...blankMoment(id, entry.createdAt), note };
    if (part === 0) {
      moment.marker = entry.marker ?? 'none';
      moment.mood = entry.mood ?? null;
    }
    const tagged = { ...moment, personIds: certainTags(moment, people) };
    // Certain names need no tap; only questions wait.
    const { ambiguous, unknown } = openMentions(tagged, people);
    return { ...tagged, awaitsReview: ambiguous.length + unknown.length > 0 };
  });
}

async function readEntry(
  files: InboxFiles,
  name: string
): Promise<InboxEntry | null> {
  try {
    return inboxEntrySchema.parse(JSON.parse(await files.read(name)));
  } catch {
    return null;
  }
}

export interface Drained {
  /** Left where they are, so that a later version can still read them. */
  unreadable: string[];
  /** Why entries could not be saved. They stay for the next drain. */
  failures: unknown[];
}

/** An entry goes only once its moments are on disk, and none blocks another. */
export async function drain(
  files: InboxFiles,
  journal: Journal
): Promise<Drained> {
  const drained: Drained = { unreadable: [], failures: [] };
  const names = await files.list();
  // A replayed moment may have been moved to another week, or deleted there.
  if (names.length > 0) await journal.loadAll();
  for (const name of names) {
    const entry = await readEntry(files, name);
    if (!entry) {
      drained.unreadable.push(name);
      continue;
    }
    try {
      const people = [...journal.store.getState().people.values()];
      await journal.addMoments(momentsFrom(entry, people));
      await files.remove(name);
    } catch (error) {
      drained.failures.push(error);
    }
  }
  return drained;
}
