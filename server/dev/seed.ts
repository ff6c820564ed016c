import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import type { Server } from '../src/app';
import { addMilliseconds, DAY_MS } from '../src/clock';
import { getOnlyRow } from '../src/db/database';
import { accounts } from '../src/db/schema/accounts';
import { practiceProblems } from '../src/db/schema/learning-path';
import { safetyEvents } from '../src/db/schema/safety-events';
import { sessions } from '../src/db/schema/sessions';
import { createFakePurchaseToken } from './fake-store-verifier';
import { getButtonUrl, type FakeMailer } from './fake-mailer';
import {
  SEED_FAMILIES,
  SEED_PASSWORD,
  SEED_PIN,
  type SeedFamily,
  type SeedProfile,
} from './seed-data';

const POLL_INTERVAL_MS = 20;

interface TokenBody {
  accessToken: string;
}

interface PathBody {
  items: { topic: { id: string }; canPractice: boolean }[];
}

/** Creates the seed families through the API, unless the database already has an account. */
export async function seedDatabase({ app, context }: Server, mailer: FakeMailer): Promise<void> {
  const { database, clock, config } = context;
  const getPastInstant = (daysAgo: number): Date =>
    addMilliseconds(clock.getNow(), -daysAgo * DAY_MS);

  async function sendRequest<Body>(
    method: InjectOptions['method'],
    url: string,
    accessToken: string,
    payload?: object,
  ): Promise<Body> {
    const headers = { authorization: `Bearer ${accessToken}` };
    const response = await app.inject({ method, url, headers, payload });
    if (response.statusCode !== 200) throw new Error(`${method} ${url} failed: ${response.body}`);
    return response.json();
  }

  async function solveProblem(learnerToken: string, text: string, daysAgo: number): Promise<void> {
    const { sessionId } = await sendRequest<{ sessionId: string }>(
      'POST',
      '/problems',
      learnerToken,
      { text },
    );
    const isSession = eq(sessions.id, sessionId);
    while (
      getOnlyRow(await database.select().from(sessions).where(isSession)).status === 'solving'
    ) {
      await sleep(POLL_INTERVAL_MS);
    }
    const askedAt = getPastInstant(daysAgo);
    await database.update(sessions).set({ createdAt: askedAt, endedAt: askedAt }).where(isSession);
  }

  async function answerPracticeProblem(learnerToken: string, topicId: string): Promise<void> {
    const { id } = await sendRequest<{ id: string }>('POST', '/practice-problems', learnerToken, {
      topicId,
    });
    const { answerValues } = getOnlyRow(
      await database.select().from(practiceProblems).where(eq(practiceProblems.id, id)),
    );
    await sendRequest('POST', `/practice-problems/${id}/answers`, learnerToken, {
      text: answerValues.join(', '),
    });
  }

  async function seedHistory(
    profileId: string,
    learnerToken: string,
    profile: SeedProfile,
  ): Promise<void> {
    const { problemsByDaysAgo = {}, practiceCounts = [], safetyCardDaysAgo } = profile;
    for (const [daysAgo, texts] of Object.entries(problemsByDaysAgo)) {
      for (const text of texts) await solveProblem(learnerToken, text, Number(daysAgo));
    }

    const path = await sendRequest<PathBody>('GET', '/path', learnerToken);
    for (const [index, { topic }] of path.items.filter((item) => item.canPractice).entries()) {
      for (let count = 0; count < (practiceCounts[index] ?? 0); count += 1) {
        await answerPracticeProblem(learnerToken, topic.id);
      }
    }

    if (safetyCardDaysAgo !== undefined) {
      const shownAt = getPastInstant(safetyCardDaysAgo);
      await database
        .insert(safetyEvents)
        .values({ profileId, level: 'distress', shownAt, closedReason: 'dismissed' });
    }
  }

  async function confirmLatestMail(): Promise<void> {
    const mail = getOnlyRow(mailer.sentMails.splice(-1));
    await app.inject({ method: 'POST', url: getButtonUrl(mail).slice(config.PUBLIC_URL.length) });
  }

  async function seedFamily({ email, isSubscribed, profiles }: SeedFamily): Promise<void> {
    const password = SEED_PASSWORD;
    const pin = SEED_PIN;
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const account = await sendRequest<TokenBody>('POST', '/auth/sign-up', '', {
      email,
      password,
      timeZone,
    });
    const parent = await sendRequest<TokenBody>('POST', '/auth/parent-token', account.accessToken, {
      password,
    });

    if (isSubscribed) {
      const { accountId, productIds } = await sendRequest<{
        accountId: string;
        productIds: [string];
      }>('GET', '/subscription', parent.accessToken);
      await sendRequest('POST', '/subscription/purchases', parent.accessToken, {
        store: 'app_store',
        purchaseToken: createFakePurchaseToken(productIds[0], accountId),
      });
    }

    for (const profile of profiles) {
      const { firstName, grade, language, kind } = profile;
      const { id } = await sendRequest<{ id: string }>('POST', '/profiles', parent.accessToken, {
        firstName,
        grade,
        language,
        kind,
        pin,
      });
      if (profile.isPending) continue;
      if (kind === 'child') await confirmLatestMail();
      const learner = await sendRequest<TokenBody>(
        'POST',
        `/profiles/${id}/unlock`,
        account.accessToken,
        { pin },
      );
      await seedHistory(id, learner.accessToken, profile);
    }
  }

  if ((await database.$count(accounts)) > 0) return;
  for (const family of SEED_FAMILIES) await seedFamily(family);
}
