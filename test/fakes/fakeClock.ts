/** `localTime` has no offset, as in `2027-01-21T13:05`, so it is read in the test's time zone. */
export function createFakeClock(localTime) {
  let now = new Date(localTime);
  return {
    now: () => new Date(now),
    setTime(newLocalTime) {
      now = new Date(newLocalTime);
    },
  };
}
