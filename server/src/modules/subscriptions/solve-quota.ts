import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { addMilliseconds, DAY_MS } from '../../clock';
import { getOnlyRow, type QueryExecutor, type Transaction } from '../../db/database';
import { accounts, type Account } from '../../db/schema/accounts';
import { subscriptions } from '../../db/schema/subscriptions';
import { ApiError } from '../../errors';

export const FREE_SOLVES_PER_DAY = 3;

export interface SolveQuota {
  dailyLimit: number;
  /** Null when a subscription lifts the limit. */
  remainingCount: number | null;
  resetsAt: Date;
}

/** Matches the subscription rows that lift the limit at `now`. */
export function matchEntitledSubscriptions(now: Date): SQL | undefined {
  return and(
    inArray(subscriptions.state, ['active', 'grace_period']),
    gt(subscriptions.expiresAt, now),
  );
}

function getNextMidnight(instant: Date, timeZone: string): Date {
  const startOfDay = DateTime.fromJSDate(instant, { zone: timeZone }).startOf('day');
  return startOfDay.plus({ days: 1 }).startOf('day').toJSDate();
}

/**
 * Returns the quota period that contains `now`. A started period keeps its end, and the first
 * period in a new time zone lasts at least 24 hours, so changing the zone never adds a period.
 */
function getQuotaPeriod(account: Account, now: Date): { usedCount: number; resetsAt: Date } {
  const { freeSolveCount, quotaResetsAt, quotaTimeZone, timeZone } = account;
  if (quotaResetsAt && quotaResetsAt > now) {
    return { usedCount: freeSolveCount, resetsAt: quotaResetsAt };
  }
  const lastInstantOfFullDay =
    quotaResetsAt && quotaTimeZone !== timeZone ? addMilliseconds(quotaResetsAt, DAY_MS - 1) : now;
  const includedInstant = lastInstantOfFullDay > now ? lastInstantOfFullDay : now;
  return { usedCount: 0, resetsAt: getNextMidnight(includedInstant, timeZone) };
}

async function hasEntitlement(
  executor: QueryExecutor,
  accountId: string,
  now: Date,
): Promise<boolean> {
  const filter = and(eq(subscriptions.accountId, accountId), matchEntitledSubscriptions(now));
  return (await executor.$count(subscriptions, filter)) > 0;
}

export async function getSolveQuota(
  executor: QueryExecutor,
  accountId: string,
  now: Date,
): Promise<SolveQuota> {
  const account = getOnlyRow(
    await executor.select().from(accounts).where(eq(accounts.id, accountId)),
  );
  const { usedCount, resetsAt } = getQuotaPeriod(account, now);
  const isUnlimited = await hasEntitlement(executor, accountId, now);
  return {
    dailyLimit: FREE_SOLVES_PER_DAY,
    remainingCount: isUnlimited ? null : FREE_SOLVES_PER_DAY - usedCount,
    resetsAt,
  };
}

/**
 * Counts one solve, or throws `quota_exhausted`. Returns the end of the quota period that was
 * charged, which `refundSolve` needs, or null when a subscription made the solve free.
 */
export async function reserveSolve(
  transaction: Transaction,
  accountId: string,
  now: Date,
): Promise<Date | null> {
  if (await hasEntitlement(transaction, accountId, now)) return null;

  const account = getOnlyRow(
    await transaction
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update'),
  );
  const { usedCount, resetsAt } = getQuotaPeriod(account, now);
  if (usedCount >= FREE_SOLVES_PER_DAY) {
    throw new ApiError('quota_exhausted', `The ${FREE_SOLVES_PER_DAY} free solves are used`, {
      resetsAt,
    });
  }
  const isNewPeriod = resetsAt.getTime() !== account.quotaResetsAt?.getTime();
  await transaction
    .update(accounts)
    .set({
      freeSolveCount: usedCount + 1,
      quotaResetsAt: resetsAt,
      quotaTimeZone: isNewPeriod ? account.timeZone : account.quotaTimeZone,
    })
    .where(eq(accounts.id, accountId));
  return resetsAt;
}

/** Returns a solve to the period that `reserveSolve` charged. Call it once per reservation. */
export async function refundSolve(
  executor: QueryExecutor,
  accountId: string,
  quotaPeriodEnd: Date | null,
): Promise<void> {
  if (!quotaPeriodEnd) return;
  await executor
    .update(accounts)
    .set({ freeSolveCount: sql`greatest(${accounts.freeSolveCount} - 1, 0)` })
    .where(and(eq(accounts.id, accountId), eq(accounts.quotaResetsAt, quotaPeriodEnd)));
}
