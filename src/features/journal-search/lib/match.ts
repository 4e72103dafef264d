import { countCharacters, cutIndex, fold, preview } from '@/shared/lib/text';

export const QUERY_CHARACTERS = 40;
const CONTEXT_BEFORE = 40;
const CONTEXT_AFTER = 100;

const EDGE_PUNCTUATION = /^[¿¡"'“«([]+|[?!.,;:…"'”»)\]]+$/g;
const LETTER = /[\p{L}\p{N}]/u;
// Thai, Lao, Tibetan, Burmese, Khmer, kana and Han have no spaces between words.
const UNSPACED =
  /[\u0E00-\u109F\u1780-\u17FF\u3005-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF66-\uFF9F]/;

/** Folds what keyboards vary too: apostrophes, final sigma and emoji style. */
export function searchable(text: string): string {
  return fold(text)
    .replace(/[‘’]/g, "'")
    .replace(/ς/g, 'σ')
    .replace(/[\uFE0F\u200B]/g, '');
}

export interface Query {
  /** The first word as typed. */
  word: string;
  needle: string;
  hasMoreWords: boolean;
  isTooLong: boolean;
}

export function parseQuery(typed: string): Query {
  const [word = '', ...rest] = typed.trim().split(/\s+/);
  const isTooLong = countCharacters(word.normalize('NFC')) > QUERY_CHARACTERS;
  const folded = isTooLong ? '' : searchable(word);
  const bare = folded.replace(EDGE_PUNCTUATION, '');
  return {
    word,
    needle: LETTER.test(bare) ? bare : folded,
    hasMoreWords: rest.length > 0,
    isTooLong,
  };
}

const isInWord = (character: string): boolean =>
  LETTER.test(character) && !UNSPACED.test(character);

/** Where a word of searchable text starts with the needle, or -1. */
export function matchIndex(text: string, needle: string): number {
  if (!needle) return -1;
  let at = text.indexOf(needle);
  while (
    at > 0 &&
    isInWord(text.charAt(at - 1)) &&
    isInWord(needle.charAt(0))
  ) {
    at = text.indexOf(needle, at + 1);
  }
  return at;
}

/** The longest opening of `text` that folds to at most `length` units. */
function unfoldedIndex(text: string, length: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (searchable(text.slice(0, middle)).length <= length) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The match as it was written, between a little of what surrounds it. */
export function excerptOf(
  text: string,
  needle: string
): [string, string, string] {
  const at = matchIndex(searchable(text), needle);
  if (at < 0) return [preview(text, CONTEXT_AFTER), '', ''];
  const start = unfoldedIndex(text, at);
  const end = unfoldedIndex(text, at + needle.length);
  const lead = Array.from(text.slice(0, start));
  const before =
    lead.length > CONTEXT_BEFORE
      ? `…${lead
          .slice(-CONTEXT_BEFORE)
          .join('')
          .replace(/^\S*\s/, '')}`
      : lead.join('');
  const rest = text.slice(end);
  const cut = cutIndex(rest, CONTEXT_AFTER);
  const after = rest.slice(0, cut) + (cut < rest.length ? '…' : '');
  return [
    before.replace(/\s+/g, ' '),
    text.slice(start, end),
    after.replace(/\s+/g, ' '),
  ];
}
