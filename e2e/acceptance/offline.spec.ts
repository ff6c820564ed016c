import { expect, type Page, test } from '@playwright/test';

import {
  getButton,
  getField,
  getText,
  openProfile,
  openTab,
  startAsLearner,
} from '../support/app-actions';
import { finishLesson, getCurrentStep, startLesson } from '../support/lesson-actions';
import {
  blockServer,
  getProfileCache,
  restartOffline,
  waitForProfileCache,
} from '../support/offline';
import { addLearner, callServer } from '../support/server-api';

const EQUATION_CARD = /^2\(x\+3\)=14/;
const FRACTION_CARD = /^3\/4 \+ 1\/6/;

/** Opens Leo's Ask tab, and waits until the cache holds the screens that he has not opened. */
async function startWithCache(page: Page) {
  const started = await startAsLearner(page, { solvedProblems: ['2(x+3)=14', '3/4 + 1/6'] });
  await waitForProfileCache(page, started.learner.id);
  return started;
}

async function switchProfile(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Switch profile/).click();
}

test('check 12: after an offline cold start, Ask is disabled and History loads', async ({
  page,
}) => {
  await startWithCache(page);
  await restartOffline(page);

  await expect(getText(page, 'Needs internet.')).toBeVisible();
  await expect(getField(page, 'Your problem')).not.toBeEditable();
  await expect(getButton(page, 'Take a photo')).toBeDisabled();

  await openTab(page, 'History');
  await expect(getText(page, 'You’re offline. Saved lessons still open.')).toBeVisible();
  await expect(getButton(page, EQUATION_CARD)).toBeVisible();
  await expect(getButton(page, FRACTION_CARD)).toBeVisible();
});

test('a lesson solved on this device opens after an offline cold start', async ({ page }) => {
  const { learner } = await startAsLearner(page);
  await startLesson(page, '2(x+3)=14');
  const [firstStep] = await finishLesson(page);
  await expect.poll(() => getProfileCache(page, learner.id)).toContain('answerText');
  await restartOffline(page);

  await openTab(page, 'History');
  await getButton(page, EQUATION_CARD).click();

  await expect(getCurrentStep(page)).toContainText(String(firstStep?.title));
});

test('Path opens after an offline cold start', async ({ page }) => {
  await startWithCache(page);
  await restartOffline(page);

  await openTab(page, 'Path');

  await expect(getButton(page, /^Linear equations\. In progress/)).toBeVisible();
});

test('an offline search finds the saved lessons', async ({ page }) => {
  await startWithCache(page);
  await restartOffline(page);
  await openTab(page, 'History');

  await getField(page, 'Search problems').fill('x + 3');

  await expect(getButton(page, FRACTION_CARD)).toBeHidden();
  await expect(getButton(page, EQUATION_CARD)).toBeVisible();
});

test('an unreachable server shows Retry above the saved lessons', async ({ page }) => {
  await startWithCache(page);
  const unblockServer = await blockServer(page);
  await page.reload();
  await openTab(page, 'History');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getButton(page, EQUATION_CARD)).toBeVisible();

  await unblockServer();
  const [response] = await Promise.all([
    page.waitForResponse(/\/sessions\?/),
    getButton(page, 'Retry').click(),
  ]);

  expect(response.ok()).toBe(true);
  await expect(getButton(page, 'Retry')).toBeHidden();
});

test("a sibling does not see another profile's cache", async ({ page }) => {
  const { family } = await startWithCache(page);
  const sibling = await addLearner(family, { firstName: 'Mia' });
  await switchProfile(page);
  await openProfile(page, 'Mia');
  await expect.poll(() => getProfileCache(page, sibling.id)).toContain('nextCursor');
  await restartOffline(page);

  await openTab(page, 'History');

  await expect(getText(page, 'No lessons yet')).toBeVisible();
  await expect(getButton(page, EQUATION_CARD)).toBeHidden();
});

test("deleting a profile erases the profile's cache", async ({ page }) => {
  const { family, learner } = await startWithCache(page);
  await switchProfile(page);
  await expect(getButton(page, /^Leo/)).toBeVisible();

  await callServer('DELETE', `/profiles/${learner.id}`, { token: family.parentToken });
  await page.reload();

  await expect.poll(() => getProfileCache(page, learner.id)).toBeNull();
});
