import { and, eq, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { QueryExecutor, Transaction } from '../../db/database';
import { accounts, type Account } from '../../db/schema/accounts';
import { ApiError } from '../../errors';
import { getAccount, lockAccount } from '../accounts/account-store';
import type { solveQuotaSchema } from './schemas';
import { isEntitled, listSubscriptions } from './subscription-store';

const FREE_SOLVES_PER_DAY = 3;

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
  const subscriptions = await listSubscriptions(executor, accountId);
  return subscriptions.some((subscription) => isEntitled(subscription, now));
}

export async function getSolveQuota(
  executor: QueryExecutor,
  accountId: string,
  now: Date,
): Promise<z.infer<typeof solveQuotaSchema>> {
  const account = await getAccount(executor, accountId);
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

  const account = await lockAccount(transaction, accountId);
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
