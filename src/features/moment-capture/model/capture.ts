import { createStore, type StoreApi } from 'zustand';
import { journal } from '@/entities/journal';
import { LIMITS } from '@/entities/journal/lib/limits';
import { blankMoment, isEmptyMoment } from '@/entities/journal/lib/moment';
import type { Media, Moment, Person } from '@/entities/journal/lib/schemas';
import { localTimestamp } from '@/entities/journal/lib/week';
import type { CapturedFile } from '@/shared/device/camera.types';
import { mediaFiles } from '@/shared/device/media-files';
import { prepareMedia } from '@/shared/device/media-prep';
import { Failure } from '@/shared/lib/failure';
import { currentLanguage, type Language } from '@/shared/lib/i18n';
import { createTaskQueue } from '@/shared/lib/task-queue';
import {
  blankDraft,
  hasChanges,
  kindOf,
  withDraft,
  type Draft,
} from '../lib/draft';
import { replaceDraft } from './drafts';
import { moveIn, shrinkStoredVideo } from './media-intake';

const AUTOSAVE_MS = 400;
const oneVideoAtATime = createTaskQueue();

export const everyone = (): Person[] => [
  ...journal.store.getState().people.values(),
];

interface CaptureState {
  draft: Draft;
  /** Null unless a video is being compressed. */
  progress: number | null;
  /** Spoken in its recording. */
  language: Language;
}

/** One moment being written. Its writes run in order, and outlive the screen. */
export class Capture {
  readonly store: StoreApi<CaptureState>;
  readonly id: string;
  private readonly inTurn = createTaskQueue();
  /** Files not yet moved in; they stay here while the disk is full. */
  private waiting: CapturedFile[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private touched = false;

  constructor(draft: Draft) {
    this.id = draft.id;
    this.store = createStore<CaptureState>(() => ({
      draft,
      progress: null,
      language: currentLanguage(),
    }));
  }

  private get draft(): Draft {
    return this.store.getState().draft;
  }

  set(fields: Draft['fields']): void {
    this.change({ fields: { ...this.draft.fields, ...fields } });
  }

  tag(personId: string, tagged: boolean): void {
    this.change({ people: { ...this.draft.people, [personId]: tagged } });
  }

  /** Stores the moment with all that fits, then rejects if any did not. */
  attach(files: CapturedFile[]): Promise<void> {
    return this.inTurn(async () => {
      // A camera stopped at the limit overshoots by a fraction of a second.
      const short = files.filter(
        ({ type, durationSec }) =>
          type !== 'video' || (durationSec ?? 0) < LIMITS.videoSeconds + 1
      );
      const held = this.preview().media.length + this.waiting.length;
      const fitting = short.slice(0, Math.max(0, LIMITS.mediaPerMoment - held));
      this.waiting.push(...fitting);
      if (fitting.length > 0) await this.write();
      if (short.length < files.length)
        throw new Failure('capture.videoTooLong');
      if (fitting.length < short.length)
        throw new Failure('journal.tooMuchMedia');
    });
  }

  removeMedia(mediaId: string): Promise<void> {
    return this.inTurn(async () => {
      if (this.draft.addedMedia.length > 0) await this.write();
      await journal.editMoment(this.id, (moment) => {
        const next = {
          ...moment,
          media: moment.media.filter(({ id }) => id !== mediaId),
        };
        if (isEmptyMoment(withDraft(next, this.draft, [])))
          throw new Failure('capture.lastMedia');
        return { media: next.media, kind: kindOf(next) };
      });
    });
  }

  save(): Promise<void> {
    return this.inTurn(() => this.write());
  }

  /** A stored moment takes its changes; an unsaved one stays a draft. */
  leave(): Promise<void> {
    return this.inTurn(async () => {
      const unwritten = this.draft.stored
        ? hasChanges(this.draft)
        : this.draft.addedMedia.length > 0;
      // What the journal refuses is kept in the draft below.
      if (unwritten || this.waiting.length > 0)
        await this.write().catch(() => undefined);
      if (this.touched) await this.keepDraft();
    });
  }

  discard(): Promise<void> {
    return this.inTurn(async () => {
      const { stored, addedMedia } = this.draft;
      if (stored) await journal.deleteMoment(this.id);
      await replaceDraft(this.id, null);
      this.waiting = [];
      this.store.setState({ draft: blankDraft(this.id, stored) });
      for (const { localPath } of addedMedia)
        await mediaFiles.remove(localPath);
    });
  }

  /** The moment as Save would store it. */
  preview(
    moment = journal.moment(this.id),
    draft = this.draft,
    people = everyone()
  ): Moment {
    return withDraft(
      moment ?? blankMoment(this.id, localTimestamp(Date.now())),
      draft,
      people
    );
  }

  private change(part: Partial<Draft>): void {
    this.touched = true;
    this.store.setState({ draft: { ...this.draft, ...part } });
    // Not restarted by each key, or steady typing would never be written.
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      // The form still holds it, and Save or leaving reports the failure.
      this.keepDraft().catch(() => undefined);
    }, AUTOSAVE_MS);
  }

  private keepDraft(): Promise<void> {
    const { draft } = this;
    const worthKeeping = draft.stored
      ? hasChanges(draft)
      : !isEmptyMoment(this.preview());
    return replaceDraft(this.id, worthKeeping ? draft : null);
  }

  /** Runs after the video is stored, so neither Save nor a kill waits on it. */
  private async shrink(video: Media): Promise<void> {
    await shrinkStoredVideo(video, (progress) =>
      this.store.setState({ progress })
    ).catch(() => undefined);
    this.store.setState({ progress: null });
  }

  private async write(): Promise<void> {
    for (const file of [...this.waiting]) {
      const media = await moveIn(this.id, await prepareMedia(file));
      this.waiting.shift();
      this.change({ addedMedia: [...this.draft.addedMedia, media] });
    }
    const { draft } = this;
    if (draft.stored || journal.moment(this.id)) {
      await journal.editMoment(this.id, (moment) => {
        const next = withDraft(moment, draft, everyone());
        if (isEmptyMoment(next)) throw new Failure('journal.emptyMoment');
        return next;
      });
    } else {
      await journal.addMoment(this.preview());
    }
    // Whatever was typed during the write is still to be saved.
    const rest =
      this.draft === draft
        ? blankDraft(this.id, true)
        : { ...this.draft, stored: true, addedMedia: [] };
    this.store.setState({ draft: rest });
    for (const media of draft.addedMedia) {
      if (media.type === 'video')
        void oneVideoAtATime(() => this.shrink(media));
    }
    await this.keepDraft().catch(() => undefined);
  }
}
