import { create } from 'zustand';

/**
 * Closed while the journal must not be seen. Sheets, viewers and toasts draw
 * above the lock screen, so each of them has to watch this.
 */
export const useCurtain = create<{ closed: boolean }>(() => ({
  closed: false,
}));

export function useCurtainClosed(): boolean {
  return useCurtain((curtain) => curtain.closed);
}
