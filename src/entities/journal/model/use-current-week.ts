import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { onForeground } from '@/shared/device/lifecycle';
import { dayOf, localTimestamp, weekKeyOf } from '../lib/week';
import { useJournal } from './this-journal';

const today = (): string => dayOf(localTimestamp());

function onNewDay(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Timers stop in the background, and the time zone may have changed there.
  function check(): void {
    clearTimeout(timer);
    timer = setTimeout(check, dayjs().endOf('day').diff() + 1);
    listener();
  }
  check();
  const stop = onForeground(check);
  return () => {
    clearTimeout(timer);
    stop();
  };
}

/** `YYYY-MM-DD`, rolling over at midnight. */
export function useToday(): string {
  return useSyncExternalStore(onNewDay, today);
}

export function useCurrentWeekKey(): string {
  return weekKeyOf(
    useToday(),
    useJournal(({ weekStart }) => weekStart)
  );
}
