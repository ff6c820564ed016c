import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, startAsLearner } from '../support/app-actions';
import {
  createOtherLearnerToken,
  finishLesson,
  getCurrentStep,
  openPracticeProblem,
  startLesson,
  submitPracticeAnswer,
} from '../support/lesson-actions';

async function openSummary(page: Page) {
  await startAsLearner(page);
  await startLesson(page, '2(x+3)=14');
  await finishLesson(page);
}

test('three correct practice answers master the topic', async ({ page }) => {
  const token = await createOtherLearnerToken();
  await openSummary(page);

  for (const buttonName of ['Try a similar one', 'Next problem', 'Next problem']) {
    const answer = await openPracticeProblem(page, getButton(page, buttonName), token);
    await submitPracticeAnswer(page, answer);
  }

  await expect(getText(page, 'Topic mastered!')).toBeVisible();
});

test("a wrong answer unlocks the practice problem's steps", async ({ page }) => {
  await openSummary(page);
  await getButton(page, 'Try a similar one').click();
  await submitPracticeAnswer(page, '987');
  await getButton(page, 'Show me the steps').click();

  await expect(getCurrentStep(page)).toBeVisible();
});
