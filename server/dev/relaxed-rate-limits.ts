import { RATE_LIMITS, type RateLimits } from '../src/rate-limiter';

/** Limits that test suites, which send everything from one address, do not reach. */
export const RELAXED_RATE_LIMITS = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, limit]) => [name, { ...limit, maxCount: 1_000_000 }]),
) as RateLimits;
