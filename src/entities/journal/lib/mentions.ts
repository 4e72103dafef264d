import { fold } from '@/shared/lib/text';
import {
  continuesName,
  isCapitalised,
  isShouted,
  tokenise,
  type Token,
} from './mention-tokens';
import * as words from './mention-words';
import type { Person } from './schemas';

type Named = Pick<Person, 'id' | 'name' | 'nicknames' | 'isPartner'>;

export interface Mentions {
  certain: string[];
  /** Matched by a word that may be nobody's name here, such as "will". */
  doubtful: string[];
  /** Each group shares a name that the text uses. */
  ambiguous: string[][];
  /** Names after "with" that belong to nobody yet, as typed. */
  unknown: string[];
}

interface Phrase {
  keys: string[];
  ids: string[];
}
/** By first word, longest first. */
type PhraseIndex = Map<string, Phrase[]>;

const isFunctionWord = (key: string): boolean =>
  words.NOT_NAMES.has(key) && !words.CALENDAR.has(key) && key !== 'ella';

function phrasesOf({ name, nicknames, isPartner }: Named): string[] {
  const parts = name.trim().split(/\s+/);
  const firstName = parts.find((part) => {
    const key = tokenise(part)[0]?.key ?? '';
    return !words.TITLES.has(key) && !isFunctionWord(key);
  });
  // Don is a title in "Don Pedro" but a first name in "Don Draper".
  const don = /^don$/i.test(parts[0] ?? '') ? ['Don'] : [];
  const partnerTerms = isPartner ? words.PARTNER_TERMS : [];
  return [name, firstName ?? '', ...don, ...nicknames, ...partnerTerms];
}

/** A quick test that passes every text that names the person, and few others. */
export function sieveFor(person: Named): (text: string) => boolean {
  const clues = phrasesOf(person).flatMap((phrase) =>
    tokenise(phrase)
      .flatMap(({ key }) => fold(key).split("'"))
      .sort((a, b) => b.length - a.length)
      .slice(0, 1)
  );
  return (text) => {
    const folded = fold(text);
    return clues.some((clue) => folded.includes(clue));
  };
}

const indexes = new WeakMap<readonly Named[], PhraseIndex>();

function indexOf(people: readonly Named[]): PhraseIndex {
  const known = indexes.get(people);
  if (known) return known;
  const index: PhraseIndex = new Map();
  for (const person of people) {
    for (const text of phrasesOf(person)) {
      const keys = tokenise(text).map(({ key }) => key);
      if (!keys[0]) continue;
      const phrases = index.get(keys[0]) ?? [];
      const same = phrases.find((each) => each.keys.join() === keys.join());
      if (!same) phrases.push({ keys, ids: [person.id] });
      else if (!same.ids.includes(person.id)) same.ids.push(person.id);
      phrases.sort((a, b) => b.keys.length - a.keys.length);
      index.set(keys[0], phrases);
    }
  }
  indexes.set(people, index);
  return index;
}

/** The word at `index`, if no punctuation parts it from the one before. */
const joinedKey = (tokens: Token[], index: number): string =>
  continuesName(tokens, index) ? (tokens[index]?.key ?? '') : '';

function phraseAt(
  index: PhraseIndex,
  tokens: Token[],
  at: number
): Phrase | undefined {
  return index.get(tokens[at]?.key ?? '')?.find(({ keys }) => {
    const isFeeling =
      /^(my,love|mi,amor)$/.test(keys.join()) &&
      words.AFTER_FEELING.has(joinedKey(tokens, at + 2));
    return (
      !isFeeling &&
      keys.every((key, i) => i === 0 || joinedKey(tokens, at + i) === key)
    );
  });
}

/** Whether an everyday word is written in a way that shows a person. */
function showsPerson(tokens: Token[], at: number, listed: boolean): boolean {
  const token = tokens[at];
  if (!token) return false;
  const before = continuesName(tokens, at) ? (tokens[at - 1]?.key ?? '') : '';
  const after = joinedKey(tokens, at + 1);
  if (!isCapitalised(token) || isShouted(token)) {
    const isPlainWord =
      words.NOUNS_AFTER_WITH.has(token.key) || isFunctionWord(token.key);
    return words.WITH.has(before) && !isPlainWord;
  }
  // "The Rose" is a pub, and "Don Pedro" is Pedro.
  if (before === 'the') return false;
  if (token.key === 'don' && after && mayBeName(tokens[at + 1])) return false;
  if (
    listed ||
    words.VERBS_BEFORE_PERSON.has(before) ||
    words.VERBS_AFTER_PERSON.has(after)
  ) {
    return true;
  }
  if (words.CALENDAR.has(token.key) || token.key === 'i') return false;
  const opensSentence = at === 0 || /[^\s,;&/-]|\n/.test(token.gap);
  const andI =
    words.AND.has(after) && /^(i|yo)$/.test(joinedKey(tokens, at + 2));
  return !opensSentence || token.possessive || andI;
}

const mayBeName = (token: Token | undefined): boolean =>
  !!token && isCapitalised(token) && !words.NOT_NAMES.has(token.key);

/** "Jean" in "Jean-Paul". */
const isHalfOfName = (tokens: Token[], at: number): boolean =>
  [at, at + 1].some(
    (i) =>
      tokens[i]?.gap === '-' && mayBeName(tokens[i]) && mayBeName(tokens[i - 1])
  );

/** How many words of a new name start at `at`. */
function newNameLength(
  index: PhraseIndex,
  tokens: Token[],
  at: number
): number {
  const first = tokens[at];
  const previous = tokens[at - 1];
  // Where everything is in capitals, they say nothing about names.
  if (!first || (previous && isShouted(first) && isShouted(previous))) return 0;
  if (!mayBeName(first)) return 0;
  let end = at + 1;
  while (
    end - at < 4 &&
    !tokens[end - 1]?.possessive &&
    continuesName(tokens, end) &&
    mayBeName(tokens[end])
  ) {
    end += 1;
  }
  const isTitled = words.TITLES.has(first.key) || words.LEAD_INS.has(first.key);
  if (isTitled && end > at + 1 && phraseAt(index, tokens, at + 1)) return 0;
  return end - at;
}

/** The people whom a text names. Pass the same list again to reuse its index. */
export function findMentions(text: string, people: readonly Named[]): Mentions {
  const index = indexOf(people);
  const tokens = tokenise(text);
  const certain = new Set<string>();
  const doubtful = new Set<string>();
  const ambiguous = new Map<string, string[]>();
  const unknown = new Map<string, string>();
  // Follows a list such as "with Tito, Luis and Marta".
  let list: 'outside' | 'expectsName' | 'afterName' = 'outside';

  for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
    if (list === 'afterName' && /^ *[,&+] *$/.test(token.gap)) {
      list = 'expectsName';
    } else if (!continuesName(tokens, at)) list = 'outside';
    const listed: boolean = list === 'expectsName';
    const phrase = phraseAt(index, tokens, at);
    const length: number =
      phrase?.keys.length ?? (listed ? newNameLength(index, tokens, at) : 0);

    if (phrase) {
      const isDoubtful =
        length === 1 &&
        (isHalfOfName(tokens, at) ||
          (words.EVERYDAY.has(token.key) && !showsPerson(tokens, at, listed)));
      if (isDoubtful) phrase.ids.forEach((id) => doubtful.add(id));
      else if (phrase.ids.length === 1) certain.add(phrase.ids.join());
      else ambiguous.set(phrase.ids.join(), [...phrase.ids]);
    } else if (length > 0) {
      const parts = tokens.slice(at, at + length);
      unknown.set(
        parts.map(({ key }) => key).join(),
        parts.map((part, i) => (i ? part.gap : '') + part.text).join('')
      );
    }

    const leadsIn: boolean =
      words.LEAD_INS.has(token.key) || words.TITLES.has(token.key);
    if (length > 0) list = listed ? 'afterName' : 'outside';
    else if (words.WITH.has(token.key)) list = 'expectsName';
    else if (list !== 'outside' && words.AND.has(token.key)) {
      list = 'expectsName';
    } else if (!listed || !leadsIn) list = 'outside';
    at += Math.max(1, length);
  }

  const asked = new Set([...certain, ...[...ambiguous.values()].flat()]);
  return {
    certain: [...certain],
    doubtful: [...doubtful].filter((id) => !asked.has(id)),
    ambiguous: [...ambiguous.values()],
    unknown: [...unknown.values()],
  };
}
