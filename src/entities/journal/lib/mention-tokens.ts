import { fold } from '@/shared/lib/text';

export interface Token {
  /** As typed, without a possessive ending. */
  text: string;
  key: string;
  /** What stands between the previous word and this one. */
  gap: string;
  possessive: boolean;
}

const TOKENS = /\p{L}[\p{L}\p{N}\p{Mc}]*(?:['’]\p{L}+)*|\p{N}+/gu;
const ENDING = /['’](s|ll|d)$/i;

/** Case and accents do not tell names apart, but ñ does: Nina is not "niña". */
export function nameKey(text: string): string {
  const lower = text.normalize('NFC').toLowerCase().replace(/’/g, "'");
  return lower.split('ñ').map(fold).join('ñ');
}

export function tokenise(typed: string): Token[] {
  const source = typed.normalize('NFC');
  let end = 0;
  return Array.from(source.matchAll(TOKENS), (match) => {
    const text = match[0].replace(ENDING, '');
    const gap = source.slice(end, match.index);
    end = match.index + match[0].length;
    return { text, key: nameKey(text), gap, possessive: text !== match[0] };
  });
}

export function isCapitalised({ text }: Token): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase();
}

export function isShouted({ text }: Token): boolean {
  return text.length > 1 && text === text.toUpperCase();
}

/** Whether the word at `index` can carry on a name begun before it. */
export function continuesName(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const token = tokens[index];
  if (!previous || !token) return false;
  const afterAbbreviation =
    /^(.|mrs?|ms|dra?|sra?|srta|prof|st)$/.test(previous.key) &&
    /^\. *$/.test(token.gap);
  return afterAbbreviation || /^([^\S\n]+|[-‐‑])$/.test(token.gap);
}
