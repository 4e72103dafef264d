import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useCapture,
  useRecording,
  type Capture,
} from '@/features/moment-capture';
import { formatDuration } from '@/shared/lib/format';
import { Button } from '@/shared/ui/button';
import { Icon } from '@/shared/ui/icon';
import { ErrorNotice } from '@/shared/ui/notice';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { Screen, ScreenScroll } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import {
  LanguageChips,
  MomentComposer,
  PermissionNotice,
} from '@/widgets/moment-composer';

export function CaptureVoicePage(): ReactNode {
  const capture = useCapture();
  return capture && <VoiceCapture capture={capture} />;
}

function VoiceCapture({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { phase, seconds, level, start, stop } = useRecording(capture);
  if (phase === 'stopped')
    return <MomentComposer capture={capture} mode="voice" />;
  const live = phase === 'recording' || phase === 'saving';
  return (
    <Screen
      title={t('capture.title.voice')}
      footer={
        live ? (
          <Button
            icon="square"
            label={t('capture.stop')}
            busy={phase === 'saving'}
            onPress={stop}
          />
        ) : (
          <>
            <Button
              look="outline"
              label={t('capture.writeInstead')}
              onPress={() => router.replace('/capture/text')}
            />
            <Button icon="mic" label={t('capture.record')} onPress={start} />
          </>
        )
      }
    >
      <ScreenScroll className="justify-center">
        <View className="items-center gap-md">
          <View className="h-[112px] w-[112px] items-center justify-center rounded-full border-2 border-action bg-action-tint">
            <Icon name="mic" size={44} color="action" />
          </View>
          <Text role="timer" variant="hero">
            {formatDuration(seconds)}
          </Text>
          <View className="w-[200px]">
            <ProgressBar label={t('capture.level')} fraction={level} />
          </View>
          <Text variant="small" className="text-center text-muted">
            {t(live ? 'capture.recording' : 'capture.ready')}
          </Text>
          <LanguageChips capture={capture} />
        </View>
        {phase === 'denied' && <PermissionNotice denied="microphone" />}
        {phase === 'failed' && (
          <ErrorNotice message={t('capture.recordingFailed')} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
