import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { transcribeMoment } from '@/features/moment-capture';
import { useAction } from '@/shared/lib/use-action';
import { Button } from '@/shared/ui/button';
import { Field } from '@/shared/ui/field';
import { Notice } from '@/shared/ui/notice';
import type { PartProps } from '../model/part-props';
import { LanguageChips } from './language-chips';

export function TranscriptField({
  capture,
  moment,
  startsNow,
}: PartProps & { startsNow: boolean }): ReactNode {
  const { t } = useTranslation();
  const { run, busy, error } = useAction();
  const start = useEffectEvent(() => run(() => transcribeMoment(capture)));
  useEffect(() => {
    if (startsNow) void start();
  }, [startsNow]);

  // Saving first lets a transcript that was just cleared be filled again.
  const retry = (): Promise<boolean> =>
    run(async () => {
      await capture.save();
      await transcribeMoment(capture);
    });
  const canRetry =
    !busy &&
    !moment.transcript?.trim() &&
    moment.media.some(({ type }) => type === 'audio');

  return (
    <View className="gap-sm">
      <Field
        multiline
        label={t('capture.transcript')}
        className="min-h-[112px]"
        hint={busy ? t('capture.transcribing') : undefined}
        value={moment.transcript ?? ''}
        onChangeText={(transcript) => capture.set({ transcript })}
      />
      {canRetry && (
        <Notice message={error ?? t('capture.noTranscript')}>
          <LanguageChips capture={capture} />
          <Button
            compact
            look="outline"
            label={t('common.retry')}
            onPress={retry}
          />
        </Notice>
      )}
    </View>
  );
}
