import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { RequestBody } from '@/lib/api/operation-types';
import type { Language } from '@/lib/languages';

import { settings } from './settings';

/** The dev seed's password and PIN, which the families created here use too. */
export const PASSWORD = 'chalkstep-dev';
export const PIN = '1234';

export interface Family {
  email: string;
  accountToken: string;
  parentToken: string;
}

export interface Learner {
  id: string;
  firstName: string;
}

type ProfileFields = Partial<RequestBody<'post', '/profiles'>>;

export async function callServer<Reply = void>(
  method: string,
  path: string,
  { token, body }: { token?: string; body?: object } = {},
): Promise<Reply> {
  const response = await fetch(settings.serverUrl + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

async function requestToken(path: string, body: object, token?: string) {
  return (await callServer<{ accessToken: string }>('POST', path, { token, body })).accessToken;
}

export function createEmail() {
  return `sam.${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates a free account with no profiles. */
export async function createFamily(language: Language = 'en'): Promise<Family> {
  const email = createEmail();
  const password = PASSWORD;
  const accountToken = await requestToken('/auth/sign-up', {
    email,
    password,
    language,
    timeZone: 'UTC',
  });
  const parentToken = await requestToken('/auth/parent-token', { password }, accountToken);
  return { email, accountToken, parentToken };
}

export async function subscribeFamily({ parentToken: token }: Family) {
  const { accountId } = await callServer<{ accountId: string }>('GET', '/subscription', { token });
  await callServer('POST', '/subscription/purchases', {
    token,
    body: { store: 'app_store', purchaseToken: `fake:chalkstep.monthly:${accountId}` },
  });
}

/** Returns the first link of each mail sent to `email`, oldest first. */
export async function getMailLinks(email: string) {
  const mails = await callServer<{ to: string; text: string }[]>('GET', '/dev/mail.json');
  return mails
    .filter((mail) => mail.to === email)
    .flatMap((mail) => /https?:\/\/\S+/.exec(mail.text)?.[0] ?? []);
}

/** Waits until `email` has more than `previousCount` mails, and returns the newest one's link. */
export async function waitForMailLink(email: string, previousCount = 0) {
  await expect.poll(async () => (await getMailLinks(email)).length).toBeGreaterThan(previousCount);
  return String((await getMailLinks(email)).at(-1));
}

export function addPendingLearner(family: Family, fields: ProfileFields = {}) {
  return callServer<Learner>('POST', '/profiles', {
    token: family.parentToken,
    body: { firstName: 'Mia', grade: '3', language: 'en', kind: 'child', pin: PIN, ...fields },
  });
}

/** Adds a child profile and confirms it through the mailed link. */
export async function addLearner(family: Family, fields: ProfileFields = {}) {
  const previousMailCount = (await getMailLinks(family.email)).length;
  const learner = await addPendingLearner(family, fields);
  const response = await fetch(await waitForMailLink(family.email, previousMailCount), {
    method: 'POST',
    body: new URLSearchParams(),
  });
  expect(response.status).toBe(200);
  return learner;
}

export function unlockLearner(family: Family, learner: Learner) {
  return requestToken(`/profiles/${learner.id}/unlock`, { pin: PIN }, family.accountToken);
}

/** Solves each problem as `learner`, and waits until its solution is stored. */
export async function solveProblems(family: Family, learner: Learner, problems: string[]) {
  const token = await unlockLearner(family, learner);
  for (const text of problems) {
    const { sessionId } = await callServer<{ sessionId: string }>('POST', '/problems', {
      token,
      body: { text },
    });
    await expect
      .poll(() => callServer('GET', `/sessions/${sessionId}`, { token }))
      .toMatchObject({ status: 'done' });
  }
}
