export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

/** Returns the whole seconds from `now` to `deadline`, rounded up, or 0 once it has passed. */
export function getSecondsUntil(deadline: Date | null, now: Date): number {
  return deadline ? Math.max(0, Math.ceil((deadline.getTime() - now.getTime()) / SECOND_MS)) : 0;
}
