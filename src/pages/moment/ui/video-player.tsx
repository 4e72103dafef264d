import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePauseWhenHidden } from '../model/use-pause-when-hidden';

const SIZE = { width: '100%', height: 360 } as const;
// The system's full-screen player and Android's surface would draw above the lock.
const INLINE_ONLY = { enable: false };

export function VideoPlayer({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  usePauseWhenHidden(player, isPlaying);
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      <VideoView
        player={player}
        style={SIZE}
        playsInline
        surfaceType="textureView"
        fullscreenOptions={INLINE_ONLY}
      />
    </View>
  );
}
