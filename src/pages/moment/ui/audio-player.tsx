import {
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
} from 'expo-audio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration } from '@/shared/lib/format';
import { IconButton } from '@/shared/ui/button';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { Text } from '@/shared/ui/text';
import { showFailure } from '@/shared/ui/toast';
import { Failure } from '@/shared/lib/failure';
import { usePauseWhenHidden } from '../model/use-pause-when-hidden';

const END_MARGIN_SECONDS = 0.1;

export function AudioPlayer({
  uri,
  seconds,
}: {
  uri: string;
  seconds: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  usePauseWhenHidden(player, playing);
  // A browser's recording does not state its length.
  const length =
    Number.isFinite(duration) && duration > 0 ? duration : (seconds ?? 0);

  async function play(): Promise<void> {
    try {
      await setAudioModeAsync({ playsInSilentMode: true });
      if (currentTime >= length - END_MARGIN_SECONDS) await player.seekTo(0);
      player.play();
    } catch {
      showFailure(new Failure('moment.playFailed'));
    }
  }

  return (
    <View className="flex-row items-center gap-md rounded-card bg-surface p-md">
      <IconButton
        label={t(playing ? 'moment.pause' : 'moment.play')}
        icon={playing ? 'pause' : 'play'}
        color="on-action"
        className="bg-action"
        onPress={playing ? () => player.pause() : play}
      />
      <View className="flex-1">
        <ProgressBar
          label={t('moment.position')}
          fraction={currentTime / length}
        />
      </View>
      <Text variant="small" className="text-muted">
        {`${formatDuration(currentTime || 0)} / ${formatDuration(length)}`}
      </Text>
    </View>
  );
}
