import { expect, test } from '@playwright/test';

import { getButton, getField, getText, openTab, startAsLearner } from '../support/app-actions';
import {
  createOtherLearnerToken,
  openPracticeProblem,
  submitPracticeAnswer,
} from '../support/lesson-actions';

test('a topic practised from Path is shown as mastered', async ({ page }) => {
  const token = await createOtherLearnerToken();
  await startAsLearner(page, { solvedProblems: ['2(x+3)=14'] });
  await openTab(page, 'Path');
  await expect(getText(page, /^0 of \d+ topics mastered$/)).toBeVisible();

  for (const buttonName of [/^Linear equations\./, 'Next problem', 'Next problem']) {
    const answer = await openPracticeProblem(page, getButton(page, buttonName), token);
    await submitPracticeAnswer(page, answer);
  }
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Linear equations. Mastered')).toBeVisible();
  await expect(getText(page, /^1 of \d+ topics mastered$/)).toBeVisible();
});

test('a topic added from the catalog is first on the path', async ({ page }) => {
  await startAsLearner(page);
  await openTab(page, 'Path');
  await getButton(page, 'Add topics').click();
  await getField(page, 'Search topics').fill('limits');
  await getButton(page, 'Add Limits').click();
  await expect(getText(page, 'On your path')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /Not started/).first()).toHaveAccessibleName(/^Limits\./);
});
