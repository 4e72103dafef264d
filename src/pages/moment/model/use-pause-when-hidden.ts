import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useCurtainClosed } from '@/shared/lib/curtain';

/** Nothing keeps playing behind the lock or under another screen. */
export function usePauseWhenHidden(
  player: { pause(): void },
  playing: boolean
): void {
  const focused = useIsFocused();
  const hidden = useCurtainClosed() || !focused;
  useEffect(() => {
    // Phones resume a player by themselves on return, even behind the lock.
    if (hidden && playing) player.pause();
  }, [hidden, playing, player]);
}
