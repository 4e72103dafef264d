import { openMentions } from './mention-review';
import { sieveFor } from './mentions';
import { newestFirst } from './moment';
import type { Weeks } from './people-stats';
import type { Moment, Person } from './schemas';

export interface Untagged {
  likely: Moment[];
  /** The name is an everyday word there, or is shared with someone else. */
  unsure: Moment[];
}

/** Moments that name the person without tagging them, newest first. */
export function untaggedMoments(
  weeks: Weeks,
  person: Person,
  people: Person[]
): Untagged {
  const mayName = sieveFor(person);
  const likely: Moment[] = [];
  const unsure: Moment[] = [];
  for (const moment of [...weeks.values()].flat()) {
    if (moment.personIds.includes(person.id)) continue;
    if (!mayName(moment.note) && !mayName(moment.transcript ?? '')) continue;
    const { certain, doubtful, ambiguous } = openMentions(moment, people);
    if (certain.includes(person.id)) likely.push(moment);
    else if ([...doubtful, ...ambiguous.flat()].includes(person.id)) {
      unsure.push(moment);
    }
  }
  return { likely: likely.sort(newestFirst), unsure: unsure.sort(newestFirst) };
}
