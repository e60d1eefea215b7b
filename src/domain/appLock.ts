const LOCK_TIMEOUT_MS = 60_000;
/** Allows for an automatic clock correction. */
const CLOCK_TOLERANCE_MS = 2000;

export interface ClockReading {
  /** Advances while the device sleeps, but the user can change it. */
  wallTimeMs: number;
  /** Cannot be changed, but may stop while the device sleeps. */
  monotonicTimeMs: number;
}

/** Returns true when the timeout passed between the readings, or the wall clock was set back. */
export function isLockRequired(start: ClockReading, end: ClockReading): boolean {
  const wallDurationMs = end.wallTimeMs - start.wallTimeMs;
  const monotonicDurationMs = end.monotonicTimeMs - start.monotonicTimeMs;
  const isClockSetBack = wallDurationMs < monotonicDurationMs - CLOCK_TOLERANCE_MS;
  return isClockSetBack || wallDurationMs >= LOCK_TIMEOUT_MS;
}
