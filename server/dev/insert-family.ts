/** Signed-in families for tests and benchmarks, with no mail, hashing or rate limit in the way. */
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../src/clock';
import type { AppContext } from '../src/context';
import { getOnlyRow } from '../src/db/database';
import { accounts } from '../src/db/schema/accounts';
import { profiles } from '../src/db/schema/profiles';
import { subscriptions } from '../src/db/schema/subscriptions';
import { authenticateToken, issueAccessToken } from '../src/modules/accounts/access-tokens';
import { hashSecret } from '../src/secrets';

export const PASSWORD = 'correct horse';
export const PIN = '4827';

const [passwordHash, pinHash] = await Promise.all([hashSecret(PASSWORD), hashSecret(PIN)]);

export type InsertContext = Pick<AppContext, 'database' | 'clock'>;

export interface InsertedFamily {
  accountId: string;
  email: string;
  accountToken: string;
  accountTokenId: string;
  parentToken: string;
}

export interface InsertedLearner {
  profileId: string;
  learnerToken: string;
}

/** Inserts a signed-in account that has no profiles. */
export async function createFamily(
  context: InsertContext,
  { isSubscribed = false, timeZone = 'UTC' } = {},
): Promise<InsertedFamily> {
  const { database, clock } = context;
  const now = clock.getNow();
  const email = `${randomUUID()}@example.com`;
  const { id: accountId } = await database
    .insert(accounts)
    .values({ email, passwordHash, timeZone, language: 'en', createdAt: now })
    .returning()
    .then(getOnlyRow);
  if (isSubscribed) {
    await database.insert(subscriptions).values({
      store: 'app_store',
      purchaseId: randomUUID(),
      accountId,
      productId: 'chalkstep.yearly',
      state: 'active',
      expiresAt: new Date(now.getTime() + 365 * DAY_MS),
      autoRenews: true,
      checkedAt: now,
    });
  }
  const accountToken = await issueAccessToken(database, { scope: 'account', accountId }, now);
  const { accountTokenId } = await authenticateToken(context, accountToken, ['account']);
  const parentGrant = { scope: 'parent', accountId, accountTokenId } as const;
  const parentToken = await issueAccessToken(database, parentGrant, now);
  return { accountId, email, accountToken, accountTokenId, parentToken };
}

/** Inserts an active, unlocked child profile. */
export async function addLearner(
  { database, clock }: InsertContext,
  { accountId, accountTokenId }: InsertedFamily,
  fields: Partial<typeof profiles.$inferInsert> = {},
): Promise<InsertedLearner> {
  const now = clock.getNow();
  const { id: profileId } = await database
    .insert(profiles)
    .values({
      accountId,
      firstName: 'Mia',
      grade: '7',
      language: 'en',
      kind: 'child',
      status: 'active',
      pinHash,
      createdAt: now,
      ...fields,
    })
    .returning()
    .then(getOnlyRow);
  const learnerGrant = { scope: 'learner', accountId, accountTokenId, profileId } as const;
  return { profileId, learnerToken: await issueAccessToken(database, learnerGrant, now) };
}
