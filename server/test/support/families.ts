import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../src/clock';
import { getOnlyRow } from '../../src/db/database';
import { accounts } from '../../src/db/schema/accounts';
import { profiles } from '../../src/db/schema/profiles';
import { subscriptions } from '../../src/db/schema/subscriptions';
import { authenticateToken, issueAccessToken } from '../../src/modules/accounts/access-tokens';
import { hashSecret } from '../../src/secrets';
import { buildTestApp, type TestApp } from './test-app';

export const PASSWORD = 'correct horse';
export const PIN = '4827';

const [passwordHash, pinHash] = await Promise.all([hashSecret(PASSWORD), hashSecret(PIN)]);

export type TestFamily = Awaited<ReturnType<typeof createFamily>>;
export type TestLearner = Awaited<ReturnType<typeof addLearner>>;

/** Inserts a signed-in account that has no profiles. */
export async function createFamily(
  { context, database, clock }: TestApp,
  { isSubscribed = false, timeZone = 'UTC' } = {},
) {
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
  { database, clock }: TestApp,
  { accountId, accountTokenId }: TestFamily,
  fields: Partial<typeof profiles.$inferInsert> = {},
) {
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

export const NEW_CHILD = { firstName: 'Mia', grade: '3', pin: PIN, language: 'en', kind: 'child' };

/** Builds an app that holds one signed-in family. */
export async function setUpFamily(
  appOptions?: Parameters<typeof buildTestApp>[0],
  familyOptions?: Parameters<typeof createFamily>[1],
) {
  const testApp = await buildTestApp(appOptions);
  const family = await createFamily(testApp, familyOptions);
  return { ...testApp, ...family, testApp, family };
}

/** Builds an app that holds one signed-in family with one unlocked learner. */
export async function setUpFamilyWithLearner(...options: Parameters<typeof setUpFamily>) {
  const setup = await setUpFamily(...options);
  return { ...setup, ...(await addLearner(setup.testApp, setup.family)) };
}
