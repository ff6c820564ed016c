import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, startAsLearner } from '../support/app-actions';
import {
  choosePhoto,
  finishLesson,
  getCurrentStep,
  renderWorksheet,
  WORKSHEET_PROBLEMS,
} from '../support/lesson-actions';
import { callServer, unlockLearner } from '../support/server-api';

async function submitWorksheet(page: Page, problems: string[]) {
  const image = await renderWorksheet(page, problems);
  await choosePhoto(page, getButton(page, 'Choose a photo'), image);
}

async function solveSecondProblem(page: Page) {
  await page.getByRole('radio', { name: 'Problem 2' }).click();
  await getButton(page, 'Solve problem 2').click();
  await finishLesson(page);
}

test('6. a page with four problems gets four buttons, and only the chosen one is solved', async ({
  page,
}) => {
  const { family, learner } = await startAsLearner(page);
  await submitWorksheet(page, WORKSHEET_PROBLEMS);
  await expect(page.getByRole('radio', { name: /^Problem/ })).toHaveText(['1', '2', '3', '4']);
  await solveSecondProblem(page);

  const token = await unlockLearner(family, learner);
  expect(await callServer('GET', '/sessions', { token })).toMatchObject({
    items: [{ inputKind: 'photo', answerText: 'x = 4' }],
  });
});

test('the Summary returns to the page with the solved problem ticked', async ({ page }) => {
  await startAsLearner(page);
  await submitWorksheet(page, WORKSHEET_PROBLEMS);
  await solveSecondProblem(page);
  await getButton(page, /Next problem on this page/).click();

  await expect(page.getByRole('radio', { name: 'Problem 2, solved' })).toBeVisible();
  await expect(getButton(page, 'Solve problem 3')).toBeVisible();
});

test('a page with one problem goes straight to the whiteboard', async ({ page }) => {
  await startAsLearner(page);
  await submitWorksheet(page, ['2(x + 3) = 14']);

  await expect(getCurrentStep(page)).toBeVisible();
});

test('a failed upload keeps the photo and can be retried', async ({ page }) => {
  await startAsLearner(page);
  await page.route('**/problems/image', (route) => route.abort(), { times: 1 });
  await submitWorksheet(page, WORKSHEET_PROBLEMS);
  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Pick a problem')).toBeVisible();
});
