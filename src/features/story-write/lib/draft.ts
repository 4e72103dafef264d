import { newestFirst, wordsOf } from '@/entities/journal/lib/moment';
import type { Moment } from '@/entities/journal/lib/schemas';
import { dayOf } from '@/entities/journal/lib/week';
import { countCharacters, fold } from '@/shared/lib/text';
import { listLine, peopleSeen, placesVisited, type People } from './context';
import { excerptOf, headingOf, wordsOrKind, type Voice } from './phrases';

export const DRAFT_CHARACTERS = 2000;
/** In a crowded week, the most that a marked and an unmarked moment take. */
const MARKED_EXCERPT = 240;
const PLAIN_EXCERPT = 160;
/** Anything cut shorter than this says nothing. */
export const SHORTEST_EXCERPT = 30;
/** The share of the room that the people, and again the places, may take. */
const LIST_SHARE = 0.15;

export interface Week {
  moments: readonly Moment[];
  people: People;
  voice: Voice;
}

export interface Draft {
  text: string;
  includedIds: string[];
}

interface Quote {
  moment: Moment;
  heading: string;
  words: string;
  /** Empty while the moment is left out. */
  excerpt: string;
}

const weightOf = ({ moment }: Quote): number =>
  Math.abs((moment.mood ?? 3) - 3) + (moment.personIds.length > 0 ? 1 : 0);

/** Every day's first choice, then every day's second, and so on. */
function roundsOf(quotes: Quote[]): Quote[][] {
  const turns = new Map<string, number>();
  const rounds: Quote[][] = [];
  for (const quote of quotes) {
    const day = dayOf(quote.moment.createdAt);
    const turn = turns.get(day) ?? 0;
    turns.set(day, turn + 1);
    (rounds[turn] ??= []).push(quote);
  }
  return rounds;
}

/** Groups of quotes, in the order in which they get room. */
function byPriority(quotes: Quote[]): Quote[][] {
  const ranked = [...quotes].sort((a, b) => weightOf(b) - weightOf(a));
  const marked = ranked.filter(({ moment }) => moment.marker !== 'none');
  const leads = ['best', 'hardest'].flatMap(
    (marker) => marked.find(({ moment }) => moment.marker === marker) ?? []
  );
  return [
    leads,
    ...marked.filter((quote) => !leads.includes(quote)).map((quote) => [quote]),
    ...roundsOf(ranked.filter(({ moment }) => moment.marker === 'none')),
  ];
}

function render(quotes: Quote[], closing: string): string {
  const linesFor = (marker: Moment['marker']): string[] => {
    const lines = new Map<string, string>();
    for (const { moment, heading, excerpt } of quotes) {
      if (!excerpt || moment.marker !== marker) continue;
      lines.set(heading, `${lines.get(heading) ?? heading} ${excerpt}`);
    }
    return [...lines.values()];
  };
  return [
    [...linesFor('best'), ...linesFor('hardest')].join('\n'),
    linesFor('none').join('\n'),
    closing,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Gives the quotes their excerpts, so that `spare` ends at zero or more. */
function shareRoom(quotes: Quote[], spare: () => number): void {
  for (const quote of quotes) quote.excerpt = excerptOf(quote.words, Infinity);
  if (spare() >= 0) return;
  for (const quote of quotes) quote.excerpt = '';

  const groups = byPriority(quotes);
  const days = new Set<string>();
  for (const group of groups) {
    for (const quote of group) {
      // A day's later turns are not worth a fragment.
      const least = days.has(quote.heading) ? PLAIN_EXCERPT : SHORTEST_EXCERPT;
      days.add(quote.heading);
      quote.excerpt = excerptOf(quote.words, least);
      if (spare() < 0) quote.excerpt = '';
    }
    const placed = group.filter(({ excerpt }) => excerpt);
    placed.forEach((quote, index) => {
      const most =
        quote.moment.marker === 'none' ? PLAIN_EXCERPT : MARKED_EXCERPT;
      lengthen(quote, Math.floor(spare() / (placed.length - index)), most);
    });
    if (placed.length < group.length) break;
  }
  const placed = groups.flat().filter(({ excerpt }) => excerpt);
  placed.forEach((quote, index) =>
    lengthen(quote, Math.floor(spare() / (placed.length - index)), Infinity)
  );
}

function lengthen(quote: Quote, extra: number, most: number): void {
  const max = Math.min(most, countCharacters(quote.excerpt) + extra);
  const longer = excerptOf(quote.words, max);
  if (longer.length > quote.excerpt.length) quote.excerpt = longer;
}

/**
 * The week in the user's own words, in at most `room` characters. The people
 * and places of `earlier` moments have been offered, and are not named again.
 */
export function draftOf(
  { moments, people, voice }: Week,
  room: number,
  earlier: readonly Moment[] = []
): Draft {
  const inOrder = [...moments].sort((a, b) => newestFirst(b, a));
  const oldPeople = peopleSeen(earlier, people);
  const oldPlaces = placesVisited(earlier).map(fold);
  const names = peopleSeen(inOrder, people)
    .filter((person) => !oldPeople.includes(person))
    .map(({ name }) => name);
  const places = placesVisited(inOrder).filter(
    (label) => !oldPlaces.includes(fold(label))
  );
  const closing = [
    listLine(voice.t('story.draft.people'), names, room * LIST_SHARE, voice),
    listLine(voice.t('story.draft.places'), places, room * LIST_SHARE, voice),
  ]
    .filter(Boolean)
    .join('\n');

  const isQuotable = (moment: Moment): boolean =>
    moment.marker !== 'none' || wordsOf(moment) !== '';
  const quotes = inOrder.filter(isQuotable).map((moment) => ({
    moment,
    heading: headingOf(moment.createdAt, moment.marker, voice),
    words: wordsOrKind(moment, voice),
    excerpt: '',
  }));
  shareRoom(quotes, () => room - countCharacters(render(quotes, closing)));

  const isListed = (moment: Moment): boolean =>
    [
      ...peopleSeen([moment], people).map(({ name }) => name),
      ...placesVisited([moment]),
    ].some((name) => closing.includes(name));
  return {
    text: render(quotes, closing),
    includedIds: [
      ...quotes.filter(({ excerpt }) => excerpt).map(({ moment }) => moment),
      ...inOrder.filter((moment) => !isQuotable(moment) && isListed(moment)),
    ].map(({ id }) => id),
  };
}
