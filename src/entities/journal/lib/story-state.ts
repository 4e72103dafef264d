import { Failure } from '@/shared/lib/failure';
import { excess, LIMITS } from './limits';
import type { WeekStory } from './schemas';

export function blankStory(weekKey: string): WeekStory {
  return {
    weekKey,
    text: '',
    state: 'empty',
    updatedAt: new Date(0).toISOString(),
    updatedBy: '',
    offeredMomentIds: [],
    knownMomentIds: [],
    keptTexts: [],
  };
}

/** An edit starts a draft, keeps a written story written, or clears it. */
export function withText(story: WeekStory, text: string): WeekStory {
  if (!text.trim()) {
    return {
      ...story,
      text: '',
      state: 'empty',
      offeredMomentIds: [],
      knownMomentIds: [],
    };
  }
  const state = story.state === 'written' ? 'written' : 'draft';
  return { ...story, text, state };
}

/** Done. Throws, saying how much must go, when the text is too long. */
export function finished(story: WeekStory): WeekStory {
  const count = excess(story.text, LIMITS.storyCharacters);
  if (count > 0) throw new Failure('journal.storyTooLong', { count });
  return story.state === 'empty' ? story : { ...story, state: 'written' };
}
