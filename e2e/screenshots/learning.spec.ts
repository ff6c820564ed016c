import { expect, type Page, test } from '@playwright/test';

import type { Path } from '@/lib/api/lesson-types';

import { getButton, getField, getText, openTab, startAsLearner } from '../support/app-actions';
import { addOldSessions } from '../support/database';
import { finishLesson, startLesson } from '../support/lesson-actions';
import { blockServer, restartOffline, waitForProfileCache } from '../support/offline';
import { language, saveScreenshot, texts } from '../support/screenshots';

const { common, filter, history, path, video } = texts;
const LEARNER = { language, deviceLanguage: language };
const SOLVED_PROBLEMS = [
  '3/4 + 1/6',
  texts.ask.examples.current,
  texts.ask.examples.speed,
  '2(x + 3) = 14',
];

const PATH_PATCHES: Partial<Path['items'][number]>[] = [
  { state: 'mastered', practiceCorrect: 3, canPractice: true },
  { state: 'mastered', practiceCorrect: 3, canPractice: true },
  { state: 'in_progress', practiceCorrect: 2, canPractice: true },
  { state: 'in_progress', practiceCorrect: 0, canPractice: true },
  { state: 'not_started', canPractice: false },
];

/** Shows each state of a topic without practising for it. */
async function patchPath(page: Page) {
  await page.route('**/path', async (route) => {
    const response = await route.fetch();
    const reply: Path = await response.json();
    const items = reply.items.map((item, index) => ({ ...item, ...PATH_PATCHES[index] }));
    await route.fulfill({ response, json: { ...reply, items } });
  });
}

test('path', async ({ page }) => {
  await patchPath(page);
  await startAsLearner(page, LEARNER);
  await openTab(page, common.tabs.path);
  await saveScreenshot(page, 'path');

  await getButton(page, path.noPractice).first().click();
  await expect(getText(page, path.noPracticeMessage)).toBeVisible();
  await saveScreenshot(page, 'path-no-practice');
  await getButton(page, common.close).click();

  await getButton(page, path.addTopics).click();
  await expect(getField(page, path.browser.search)).toBeVisible();
  await saveScreenshot(page, 'topic-browser');

  await getField(page, path.browser.search).fill('zebra');
  await saveScreenshot(page, 'topic-browser-no-match');
});

test('empty and completed path', async ({ page }) => {
  let itemCount = 0;
  await page.route('**/path', async (route) => {
    const response = await route.fetch();
    const reply: Path = await response.json();
    const items = reply.items.slice(0, itemCount).map((item) => ({ ...item, ...PATH_PATCHES[0] }));
    await route.fulfill({ response, json: { ...reply, items } });
  });
  await startAsLearner(page, LEARNER);
  await openTab(page, common.tabs.path);
  await saveScreenshot(page, 'path-empty');

  itemCount = 3;
  await page.reload();
  await openTab(page, common.tabs.path);
  await expect(getText(page, path.allMasteredTitle)).toBeVisible();
  await saveScreenshot(page, 'path-completed');
});

test('history', async ({ page }) => {
  const { learner } = await startAsLearner(page, { ...LEARNER, solvedProblems: SOLVED_PROBLEMS });
  await addOldSessions(learner.id, 50);
  await page.reload();
  await openTab(page, common.tabs.history);
  await expect(getText(page, 'Old problem 1').first()).toBeAttached();
  await saveScreenshot(page, 'history', { isLoading: true });

  await getField(page, history.search).fill('zebra');
  await expect(getButton(page, filter.showAll)).toBeVisible();
  await saveScreenshot(page, 'history-no-match');

  await waitForProfileCache(page, learner.id);
  await blockServer(page);
  await page.reload();
  await openTab(page, common.tabs.history);
  await expect(getButton(page, common.retry)).toBeVisible();
  await saveScreenshot(page, 'history-server-error', { isLoading: true });

  await restartOffline(page);
  await openTab(page, common.tabs.history);
  await saveScreenshot(page, 'history-offline');
  await openTab(page, common.tabs.path);
  await saveScreenshot(page, 'path-offline');
});

test('history and path before they have loaded', async ({ page }) => {
  const listPattern = /\/(path|sessions\?.*)$/;
  await page.route(listPattern, () => undefined);
  await startAsLearner(page, LEARNER);
  await openTab(page, common.tabs.path);
  await saveScreenshot(page, 'path-loading', { isLoading: true });
  await openTab(page, common.tabs.history);
  await saveScreenshot(page, 'history-loading', { isLoading: true });

  await page.route(listPattern, (route) => route.abort());
  await page.reload();
  await openTab(page, common.tabs.history);
  await saveScreenshot(page, 'history-error');

  await page.unroute(listPattern);
  await getButton(page, common.retry).click();
  await expect(getText(page, history.emptyTitle)).toBeVisible();
  await saveScreenshot(page, 'history-empty');
});

test('video', async ({ page }) => {
  // Grade 9 is the lowest that has an approved channel in every language.
  await startAsLearner(page, { ...LEARNER, grade: '9' });
  await startLesson(page, '2(x + 3) = 14', language);
  await finishLesson(page, language);
  const videoCards = getButton(page, /YouTube/);
  await videoCards.last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'summary-videos');

  await videoCards.first().click();
  await saveScreenshot(page, 'video-player');

  await getButton(page, 'Open link').click();
  await expect(getText(page, 'www.youtube.com')).toBeVisible();
  await saveScreenshot(page, 'video-link-approval');
  await page.locator('[aria-modal]').getByRole('button', { name: common.close }).click();

  await getButton(page, 'Fail playback').click();
  await expect(getText(page, video.errorTitle)).toBeVisible();
  await saveScreenshot(page, 'video-error');
});
