import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { journal, useMoment, usePeopleList } from '@/entities/journal';
import { LIMITS } from '@/entities/journal/lib/limits';
import { needsMentionReview } from '@/entities/journal/lib/mention-review';
import { isEmptyMoment } from '@/entities/journal/lib/moment';
import { MentionReviewSheet } from '@/features/mention-review';
import { announceSaved, type Capture } from '@/features/moment-capture';
import { classes } from '@/shared/lib/classes';
import { goBack } from '@/shared/lib/navigation';
import { useSaveOnLeave } from '@/shared/lib/unfinished-work';
import { useAction } from '@/shared/lib/use-action';
import { Button } from '@/shared/ui/button';
import { Field } from '@/shared/ui/field';
import { ErrorNotice } from '@/shared/ui/notice';
import { Screen, ScreenScroll } from '@/shared/ui/screen';
import { ConfirmSheet } from '@/shared/ui/sheet';
import { ContextChips } from './context-chips';
import { MediaPicker } from './media-picker';
import { PeopleChips } from './people-chips';
import { PlaceField } from './place-field';
import { TranscriptField } from './transcript-field';

interface Props {
  capture: Capture;
  mode: 'text' | 'voice' | 'photo' | 'edit';
}

export function MomentComposer({ capture, mode }: Props): ReactNode {
  const { t } = useTranslation();
  const draft = useStore(capture.store, (state) => state.draft);
  const stored = useMoment(capture.id);
  const people = usePeopleList();
  const moment = useMemo(
    () => capture.preview(stored, draft, people),
    [capture, stored, draft, people]
  );
  const { run, busy, error } = useAction();
  const [step, setStep] = useState<'form' | 'discard' | 'review' | 'done'>(
    'form'
  );
  useSaveOnLeave(() => capture.leave());

  function close(): void {
    setStep('done');
    goBack();
  }

  async function save(): Promise<void> {
    if (!(await run(() => capture.save()))) return;
    Keyboard.dismiss();
    announceSaved();
    const saved = journal.moment(capture.id);
    if (saved && needsMentionReview(saved, people)) setStep('review');
    else close();
  }

  const parts = { capture, moment };
  const isSpoken =
    moment.transcript !== null ||
    moment.media.some(({ type }) => type === 'audio');
  return (
    <Screen
      title={t(`capture.title.${mode}`)}
      subtitle={
        stored && mode !== 'edit' && moment.media.length > 0
          ? t('capture.inJournal')
          : undefined
      }
      actions={
        mode !== 'edit' &&
        !isEmptyMoment(moment) && (
          <Button
            compact
            look="plain"
            label={t('capture.discard')}
            onPress={() => setStep('discard')}
          />
        )
      }
      footer={
        <>
          <ErrorNotice message={error} />
          <Button
            label={t('common.save')}
            busy={busy}
            disabled={step !== 'form'}
            onPress={save}
          />
        </>
      }
    >
      <ScreenScroll>
        {mode === 'photo' && <MediaPicker {...parts} />}
        {isSpoken && (
          <TranscriptField
            {...parts}
            startsNow={mode === 'voice' && draft.stored}
          />
        )}
        <Field
          multiline
          hideLabel={!isSpoken}
          label={t('capture.note')}
          placeholder={t(
            mode === 'photo' ? 'capture.captionPrompt' : 'capture.notePrompt'
          )}
          autoFocus={mode === 'text'}
          className={classes(!isSpoken && 'min-h-[128px]')}
          limit={LIMITS.noteCharacters}
          value={moment.note}
          onChangeText={(note) => capture.set({ note })}
        />
        <PeopleChips {...parts} />
        {mode === 'edit' && <MediaPicker {...parts} />}
        <ContextChips {...parts} />
        <PlaceField {...parts} />
        {(mode === 'text' || mode === 'voice') && <MediaPicker {...parts} />}
      </ScreenScroll>
      {step === 'review' && (
        <MentionReviewSheet momentId={capture.id} onClose={close} />
      )}
      {step === 'discard' && (
        <ConfirmSheet
          title={t('capture.discardTitle')}
          message={t('capture.cannotUndo')}
          label={t('capture.discardMoment')}
          onConfirm={() => capture.discard().then(goBack)}
          onClose={() => setStep('form')}
        />
      )}
    </Screen>
  );
}
