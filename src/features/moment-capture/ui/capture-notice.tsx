import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { openCapture } from '@/shared/lib/navigation';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { unsavedDrafts } from '../model/drafts';

/** Says that an unsaved moment is waiting. */
export function CaptureNotice(): ReactNode {
  const { t } = useTranslation();
  const exist = useStore(unsavedDrafts, (state) => state.exist);
  if (!exist) return null;
  return (
    <Notice icon="edit-3" message={t('capture.unsaved')}>
      <Button
        compact
        look="outline"
        label={t('capture.continue')}
        onPress={() => openCapture('text')}
      />
    </Notice>
  );
}
