import { nameKey } from './mention-tokens';
import { findMentions, type Mentions } from './mentions';
import type { Moment, Person } from './schemas';

type Reviewed = Pick<
  Moment,
  'note' | 'transcript' | 'personIds' | 'dismissedPersonIds' | 'declinedNames'
>;

/** What the moment's words name, without what the user has turned down or settled. */
export function openMentions(moment: Reviewed, people: Person[]): Mentions {
  const found = findMentions(
    `${moment.note}\n${moment.transcript ?? ''}`,
    people
  );
  const isTagged = (id: string): boolean => moment.personIds.includes(id);
  const isOffered = (id: string): boolean =>
    !moment.dismissedPersonIds.includes(id);
  const declined = moment.declinedNames.map(nameKey);
  return {
    certain: found.certain.filter((id) => isTagged(id) || isOffered(id)),
    doubtful: found.doubtful.filter((id) => !isTagged(id) && isOffered(id)),
    ambiguous: found.ambiguous
      .filter((group) => !group.some(isTagged))
      .map((group) => group.filter(isOffered))
      .filter((group) => group.length > 0),
    unknown: found.unknown.filter((name) => !declined.includes(nameKey(name))),
  };
}

/** The ids to add to the moment's tags. */
export function certainTags(moment: Reviewed, people: Person[]): string[] {
  return openMentions(moment, people).certain.filter(
    (id) => !moment.personIds.includes(id)
  );
}

/** Whether the sheet has anything to show. A doubtful match alone is not enough. */
export function needsMentionReview(
  moment: Reviewed,
  people: Person[]
): boolean {
  const { certain, ambiguous, unknown } = openMentions(moment, people);
  return certain.length + ambiguous.length + unknown.length > 0;
}

/** The fields after the user tags some people and turns others down. */
export function withTagChoices(
  moment: Reviewed,
  tagged: string[],
  dismissed: string[]
): Pick<Moment, 'personIds' | 'dismissedPersonIds'> {
  return {
    personIds: [
      ...new Set([
        ...moment.personIds.filter((id) => !dismissed.includes(id)),
        ...tagged,
      ]),
    ],
    dismissedPersonIds: [
      ...new Set([...moment.dismissedPersonIds, ...dismissed]),
    ].filter((id) => !tagged.includes(id)),
  };
}
