import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useCurtainClosed } from '@/shared/lib/curtain';

/** Nothing keeps playing behind the lock or under another screen. */
export function usePauseWhenHidden(player: { pause(): void }): void {
  const focused = useIsFocused();
  const hidden = useCurtainClosed() || !focused;
  useEffect(() => {
    if (hidden) player.pause();
  }, [hidden, player]);
}
