import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { transcribeMoment } from '@/features/moment-capture';
import { currentLanguage } from '@/shared/lib/i18n';
import { useAction } from '@/shared/lib/use-action';
import { Button } from '@/shared/ui/button';
import { Chip, ChipGroup } from '@/shared/ui/chip';
import { Field } from '@/shared/ui/field';
import { Notice } from '@/shared/ui/notice';
import type { PartProps } from '../model/part-props';

const LANGUAGES = ['en', 'es'] as const;

export function TranscriptField({ capture, moment, startsNow }: PartProps & { startsNow: boolean }): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(currentLanguage);
  const { run, busy, error } = useAction();
  const start = useEffectEvent(() => run(() => transcribeMoment(capture.id, language)));
  useEffect(() => {
    if (startsNow) void start();
  }, [startsNow]);

  // Saving first lets a transcript that was just cleared be filled again.
  const retry = (): Promise<boolean> =>
    run(async () => {
      await capture.save();
      await transcribeMoment(capture.id, language);
    });
  const canRetry = !busy && !moment.transcript?.trim() && moment.media.some(({ type }) => type === 'audio');

  return (
    <View className="gap-sm">
      <Field multiline label={t('capture.transcript')} className="min-h-[112px]" hint={busy ? t('capture.transcribing') : undefined} value={moment.transcript ?? ''} onChangeText={(transcript) => capture.set({ transcript })} />
      {canRetry && (
        <Notice message={error ?? t('capture.noTranscript')}>
          <ChipGroup>
            {LANGUAGES.map((each) => (
              <Chip key={each} label={t(`capture.language.${each}`)} selected={each === language} onPress={() => setLanguage(each)} />
            ))}
          </ChipGroup>
          <Button compact look="outline" label={t('common.retry')} onPress={retry} />
        </Notice>
      )}
    </View>
  );
}
