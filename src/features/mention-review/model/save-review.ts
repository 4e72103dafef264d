import type { Journal } from '@/entities/journal';
import { withTagChoices } from '@/entities/journal/lib/mention-review';

interface Review {
  tagged: string[];
  dismissed: string[];
  newNames: string[];
  declinedNames: string[];
}

/** New people are stored before the moment that refers to them. */
export async function saveReview(
  journal: Journal,
  momentId: string,
  { tagged, dismissed, newNames, declinedNames }: Review
): Promise<void> {
  const added: string[] = [];
  for (const name of newNames) {
    added.push(
      await journal.savePerson({ name, nicknames: [], isPartner: false })
    );
  }
  await journal.editMoment(momentId, (moment) => ({
    ...withTagChoices(moment, [...tagged, ...added], dismissed),
    declinedNames: [...moment.declinedNames, ...declinedNames],
    awaitsReview: false,
  }));
}
