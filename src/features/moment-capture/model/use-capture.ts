import { useEffect, useState } from 'react';
import { journal } from '@/entities/journal';
import { newId } from '@/shared/device/ids';
import { showFailure } from '@/shared/ui/toast';
import { blankDraft, type Draft } from '../lib/draft';
import { Capture } from './capture';
import { openDraftIds, readDrafts } from './drafts';

interface Opening {
  /** A stored moment to edit. */
  momentId?: string;
  /** Starts the note, in place of any unsaved draft. */
  text?: string;
  /** Takes up the latest unsaved draft. */
  resume?: boolean;
}

async function openDraft({ momentId, text, resume }: Opening): Promise<Draft> {
  const blank = blankDraft(momentId ?? newId(), Boolean(momentId));
  if (text) return { ...blank, fields: { note: text } };
  if (!momentId && !resume) return blank;
  const drafts = await readDrafts().catch((error): Draft[] => {
    showFailure(error);
    return [];
  });
  const found = drafts.find(({ id, stored }) =>
    momentId
      ? id === momentId
      : !stored && !openDraftIds.has(id) && !journal.entry('moment', id)
  );
  return found ?? blank;
}

/** Null while its draft is read. */
export function useCapture({
  momentId,
  text,
  resume,
}: Opening = {}): Capture | null {
  const [capture, setCapture] = useState<Capture | null>(null);
  useEffect(() => {
    let open = true;
    let heldId = '';
    void openDraft({ momentId, text, resume }).then((draft) => {
      if (!open) return;
      heldId = draft.id;
      openDraftIds.add(heldId);
      setCapture(new Capture(draft));
    });
    return () => {
      open = false;
      openDraftIds.delete(heldId);
    };
  }, [momentId, text, resume]);
  return capture;
}
