import dayjs from 'dayjs';
import { localTimestamp, wallClock } from '@/entities/journal/lib/week';
import { Failure } from '@/shared/lib/failure';

export const CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm';

/** `createdAt` with its clock set to `clock`, in the zone where it happened. */
export function retimed(createdAt: string, clock: string, now: number): string {
  if (clock === wallClock(createdAt).format(CLOCK_FORMAT)) return createdAt;
  const date = wallClock(clock);
  if (date.format(CLOCK_FORMAT) !== clock || date.year() < 1900) {
    throw new Failure('moment.timeInvalid');
  }
  const offset = createdAt.endsWith('Z') ? 'Z' : createdAt.slice(-6);
  // Only this device's own zone tells us about summer time on the new date.
  const happenedHere = dayjs(createdAt).format('Z') === offset;
  const next = happenedHere
    ? localTimestamp(dayjs(clock).valueOf())
    : `${clock}:00.000${offset}`;
  if (Date.parse(next) > now) throw new Failure('moment.timeInFuture');
  return next;
}
