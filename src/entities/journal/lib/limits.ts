import { countCharacters } from '@/shared/lib/text';

export const LIMITS = {
  noteCharacters: 5000,
  storyCharacters: 3000,
  nameCharacters: 60,
  nicknames: 10,
  mediaPerMoment: 10,
  voiceSeconds: 600,
  videoSeconds: 60,
} as const;

/** How many characters must go; zero when the text fits. */
export function excess(text: string, limit: number): number {
  return Math.max(0, countCharacters(text) - limit);
}
