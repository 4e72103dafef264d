import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Journal } from '@/entities/journal';
import type { WeekStory } from '@/entities/journal/lib/schemas';
import {
  blankStory,
  finished,
  withText,
} from '@/entities/journal/lib/story-state';
import { createTaskQueue } from '@/shared/lib/task-queue';
import { withoutUnansweredOpening } from '../lib/insertions';
import { voiceOf } from './voices';

const AUTOSAVE_MS = 2000;

interface WriterState {
  story: WeekStory;
  /** What the field shows. Unlike a story's text, it may be only spaces. */
  typed: string;
  /** The story before the last insertion or clearing. */
  undoable: WeekStory | null;
  status: 'untouched' | 'unsaved' | 'saved';
  saveFailure: unknown;
}

/** One open editor: holds the text, and gets it to disk. */
export class StoryWriter {
  readonly store: StoreApi<WriterState>;
  /** The stored text that the editor's text grew from. */
  private baseText: string;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly inTurn = createTaskQueue();

  constructor(
    private readonly journal: Journal,
    private readonly weekKey: string
  ) {
    const story = this.stored();
    this.baseText = story.text;
    this.store = createStore<WriterState>(() => ({
      story,
      typed: story.text,
      undoable: null,
      status: 'untouched',
      saveFailure: null,
    }));
  }

  /** Shows changes made elsewhere, but never over unsaved text. */
  follow(): () => void {
    return this.journal.store.subscribe(() => this.adoptStored());
  }

  type(typed: string): void {
    const { story, undoable } = this.store.getState();
    const beforeClearing = story.text ? story : undoable;
    this.change(
      withText(story, typed),
      typed.trim() ? null : beforeClearing,
      typed
    );
  }

  insert(story: WeekStory): void {
    this.change(story, this.store.getState().story);
  }

  undo(): void {
    const { undoable } = this.store.getState();
    if (undoable) this.change(undoable, null);
  }

  /** Done. Rejects, keeping the text, when it is too long or cannot be saved. */
  async finish(): Promise<void> {
    const { story } = this.store.getState();
    const text = withoutUnansweredOpening(story.text, [
      voiceOf('en'),
      voiceOf('es'),
    ]);
    this.change(finished(withText(story, text)), null);
    await this.save();
  }

  save(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.inTurn(async () => {
      const { story, status } = this.store.getState();
      if (status !== 'unsaved') return;
      try {
        await this.journal.editStory(this.weekKey, (stored) =>
          this.over(stored, story)
        );
      } catch (saveFailure) {
        this.store.setState({ saveFailure });
        throw saveFailure;
      }
      this.baseText = story.text;
      const isLatest = this.store.getState().story === story;
      this.store.setState({
        saveFailure: null,
        status: isLatest ? 'saved' : 'unsaved',
      });
    });
  }

  /** Saves with no one waiting; a failure shows through `saveFailure`. */
  saveQuietly(): void {
    this.save().catch(() => undefined);
  }

  private stored(): WeekStory {
    return (
      this.journal.store.getState().stories.get(this.weekKey) ??
      blankStory(this.weekKey)
    );
  }

  private adoptStored(): void {
    const { story, status } = this.store.getState();
    const stored = this.stored();
    if (status === 'unsaved') return;
    if (stored.text !== story.text) {
      this.baseText = stored.text;
      this.store.setState({
        story: stored,
        typed: stored.text,
        undoable: null,
      });
    } else if (stored.state !== story.state) {
      this.store.setState({ story: stored });
    }
  }

  /** Text that arrived during typing is kept for the user to restore. */
  private over(stored: WeekStory, mine: WeekStory): WeekStory {
    const { text, state, offeredMomentIds, knownMomentIds } = mine;
    const arrived = !['', this.baseText, text].includes(stored.text);
    const keptTexts: WeekStory['keptTexts'] = arrived
      ? [
          ...stored.keptTexts,
          { field: 'text', text: stored.text, updatedAt: stored.updatedAt },
        ]
      : stored.keptTexts;
    return {
      ...stored,
      text,
      state,
      offeredMomentIds,
      knownMomentIds,
      keptTexts,
    };
  }

  private change(
    story: WeekStory,
    undoable: WeekStory | null,
    typed = story.text
  ): void {
    this.store.setState({ story, typed, undoable, status: 'unsaved' });
    // Not restarted by later keys, so that continuous typing is saved too.
    this.timer ??= setTimeout(() => this.saveQuietly(), AUTOSAVE_MS);
  }
}
