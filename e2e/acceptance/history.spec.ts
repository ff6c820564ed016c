import { expect, type Page, test } from '@playwright/test';

import { getButton, getField, getText, openTab, startAsLearner } from '../support/app-actions';
import { addOldSessions } from '../support/database';
import { finishLesson, getCurrentStep, startLesson } from '../support/lesson-actions';

const SESSION_COUNT = 5000;

async function openLongHistory(page: Page) {
  const { learner } = await startAsLearner(page, { solvedProblems: ['2(x+3)=14'] });
  await addOldSessions(learner.id, SESSION_COUNT);
  await page.reload();
  await openTab(page, 'History');
  await expect(getOldSession(page, 1)).toBeVisible();
}

function getOldSession(page: Page, number: number) {
  return getButton(page, new RegExp(`^Old problem ${number}\\.`));
}

async function scrollToOldSession(page: Page, number: number) {
  await page.getByTestId('history-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getOldSession(page, number)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('a new lesson is listed under Today, and reopens read-only', async ({ page }) => {
  await startAsLearner(page);
  await startLesson(page, '2(x+3)=14');
  await finishLesson(page);
  await getButton(page, 'Done').click();
  await openTab(page, 'History');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await getButton(page, /^2\(x\+3\)=14/).click();

  await expect(getCurrentStep(page)).toBeVisible();
  await expect(getField(page, 'Ask Pip about this step')).toBeHidden();
});

test('scrolling loads later pages, and mounts only the rows near the screen', async ({ page }) => {
  await openLongHistory(page);

  await scrollToOldSession(page, 90);

  expect(await getButton(page, /^Old problem/).count()).toBeLessThan(30);
});

test('a search finds a lesson that is not loaded', async ({ page }) => {
  await openLongHistory(page);

  await getField(page, 'Search problems').fill('problem 4999');

  await expect(getOldSession(page, 4999)).toBeVisible();
  await expect(getOldSession(page, 1)).toBeHidden();
});

test('a subject with no lessons offers to show all', async ({ page }) => {
  await startAsLearner(page, { solvedProblems: ['2(x+3)=14'] });
  await openTab(page, 'History');
  await page.getByRole('radio', { name: 'Science' }).click();
  await expect(getText(page, 'No lessons found')).toBeVisible();

  await getButton(page, 'Show all').click();

  await expect(getButton(page, /^2\(x\+3\)=14/)).toBeVisible();
});
