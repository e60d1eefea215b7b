import {isLockRequired} from '@domain/appLock';

const START = {wallTimeMs: 0, monotonicTimeMs: 0};

it.each([
  ['just before the timeout', 59_999, 59_999, false],
  ['at the timeout', 60_000, 60_000, true],
  ['after the device slept', 3_600_000, 5000, true],
  ['after the clock was set before the start', -60_000, 5000, true],
  ['after the clock was set to within the timeout', 10_000, 40_000, true],
  ['after a one-second clock correction', 9000, 10_000, false],
])(
  '%s, with %d ms of wall time and %d ms of monotonic time, returns %s',
  (_title, wallTimeMs, monotonicTimeMs, expected) => {
    expect(isLockRequired(START, {wallTimeMs, monotonicTimeMs})).toBe(expected);
  },
);
