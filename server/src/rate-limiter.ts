import { eq, sql } from 'drizzle-orm';
import { addMilliseconds, getSecondsUntil, HOUR_MS, MINUTE_MS, type Clock } from './clock';
import { getOnlyRow, type Database, type QueryExecutor } from './db/database';
import { rateLimitCounters } from './db/schema/rate-limits';
import { ApiError } from './errors';
import { hashToken } from './secrets';

export const RATE_LIMITS = {
  signUpByAddress: { maxCount: 20, windowMs: HOUR_MS },
  signInByAddress: { maxCount: 60, windowMs: 15 * MINUTE_MS },
  signInByEmail: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  parentPassword: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  mailByAddress: { maxCount: 20, windowMs: HOUR_MS },
  mailByRecipient: { maxCount: 5, windowMs: HOUR_MS },
  mailByAccount: { maxCount: 20, windowMs: HOUR_MS },
  purchaseVerification: { maxCount: 60, windowMs: HOUR_MS },
  tutorRequest: { maxCount: 120, windowMs: 10 * MINUTE_MS },
  modelClassification: { maxCount: 600, windowMs: 10 * MINUTE_MS },
  photoUpload: { maxCount: 20, windowMs: 10 * MINUTE_MS },
  recordingUpload: { maxCount: 60, windowMs: 10 * MINUTE_MS },
  familyExport: { maxCount: 10, windowMs: HOUR_MS },
};

export type RateLimits = typeof RATE_LIMITS;
export type RateLimitName = keyof RateLimits;

/** Fixed-window counters in PostgreSQL, shared by all server processes. */
export interface RateLimiter {
  /** Counts one request by `key`, and throws `rate_limited` past the limit. */
  consume(name: RateLimitName, key: string): Promise<void>;
  /** Uncounts one request, for limits that apply to failures only. */
  refund(name: RateLimitName, key: string): Promise<void>;
  /** Uncounts every request by `key`, once `executor` commits. */
  clear(executor: QueryExecutor, name: RateLimitName, key: string): Promise<void>;
}

export function createRateLimiter(
  database: Database,
  clock: Clock,
  limits: RateLimits,
): RateLimiter {
  const { keyHash, requestCount, resetsAt } = rateLimitCounters;
  const hashKey = (name: RateLimitName, key: string): string => hashToken(`${name}:${key}`);

  return {
    async consume(name, key) {
      const { maxCount, windowMs } = limits[name];
      const now = clock.getNow();
      const windowEnd = addMilliseconds(now, windowMs);
      const counter = await database
        .insert(rateLimitCounters)
        .values({ keyHash: hashKey(name, key), requestCount: 1, resetsAt: windowEnd })
        .onConflictDoUpdate({
          target: keyHash,
          set: {
            requestCount: sql`case when ${resetsAt} > ${now} then ${requestCount} + 1 else 1 end`,
            resetsAt: sql`case when ${resetsAt} > ${now} then ${resetsAt} else ${windowEnd} end`,
          },
        })
        .returning()
        .then(getOnlyRow);
      if (counter.requestCount > maxCount) {
        throw new ApiError(
          'rate_limited',
          `${name} allows ${maxCount} requests in ${windowMs} ms`,
          {
            retryAfterSeconds: getSecondsUntil(counter.resetsAt, now),
          },
        );
      }
    },

    async refund(name, key) {
      await database
        .update(rateLimitCounters)
        .set({ requestCount: sql`greatest(${requestCount} - 1, 0)` })
        .where(eq(keyHash, hashKey(name, key)));
    },

    async clear(executor, name, key) {
      await executor.delete(rateLimitCounters).where(eq(keyHash, hashKey(name, key)));
    },
  };
}
