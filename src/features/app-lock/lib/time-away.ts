const RELOCK_AFTER_MS = 60_000;
const CLOCK_TOLERANCE_MS = 2_000;

/** The wall clock can be changed, and the steady one may stop in deep sleep. */
export interface Instant {
  wall: number;
  steady: number;
}

/** When the two clocks disagree the time away is unknown, so it locks. */
export function mustRelock(left: Instant, back: Instant): boolean {
  const wall = back.wall - left.wall;
  const steady = back.steady - left.steady;
  return (
    Math.max(wall, steady) >= RELOCK_AFTER_MS ||
    Math.abs(wall - steady) > CLOCK_TOLERANCE_MS
  );
}
