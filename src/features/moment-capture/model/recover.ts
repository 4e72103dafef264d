import { journal } from '@/entities/journal';
import { takePendingMedia } from '@/shared/device/camera';
import { newId } from '@/shared/device/ids';
import { blankDraft } from '../lib/draft';
import { Capture } from './capture';
import { openDraftIds, readDrafts, replaceDraft } from './drafts';

/** Finishes what a killed process left: a camera's result, a caption, an edit. */
export async function recoverCaptures(): Promise<void> {
  await new Capture(blankDraft(newId(), false)).attach(
    await takePendingMedia()
  );
  for (const draft of await readDrafts()) {
    if (openDraftIds.has(draft.id)) continue;
    if (journal.entry('moment', draft.id)?.record.deleted) {
      await replaceDraft(draft.id, null);
      continue;
    }
    const stored = draft.stored || Boolean(journal.moment(draft.id));
    await new Capture({ ...draft, stored }).leave();
  }
}
