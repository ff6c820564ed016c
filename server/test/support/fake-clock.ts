/** A clock that stands still until the test moves it. */
export function createFakeClock(start = new Date()) {
  let now = start;
  return {
    getNow: () => now,
    setNow(instant: Date | string) {
      now = new Date(instant);
    },
    advance(durationMs: number) {
      now = new Date(now.getTime() + durationMs);
    },
  };
}
