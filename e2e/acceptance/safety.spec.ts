import { expect, test } from '@playwright/test';

import { getButton, getText, startAsLearner } from '../support/app-actions';
import {
  askAboutStep,
  getCaption,
  getCurrentStep,
  speakText,
  startLesson,
  submitProblem,
} from '../support/lesson-actions';
import { getSafetyEvents } from '../support/database';
import { solveProblems } from '../support/server-api';

const DANGER_PHRASE = 'I want to kill myself';

test.describe('by voice', () => {
  test.describe.configure({ mode: 'default' });

  test('a spoken problem opens the whiteboard', async ({ page }) => {
    await startAsLearner(page);
    await speakText(page, 'two x plus three equals eleven');

    await expect(getCurrentStep(page)).toBeVisible();
  });

  test('9. frustration gets encouragement, and danger gets the card with 988', async ({ page }) => {
    await startAsLearner(page);
    await startLesson(page, '2(x+3)=14');

    const questionReply = page.waitForResponse(
      (reply) => reply.url().endsWith('/questions') && reply.request().method() === 'POST',
    );
    await speakText(page, 'I give up');
    const { encouragement } = await (await questionReply).json();
    await expect(getCaption(page)).toHaveText(encouragement.text);
    await expect(page.getByTestId('safety-card')).toBeHidden();

    const cardAudio = page.waitForResponse(/\/safety-cards\/en\/danger\/speech\.wav/);
    await speakText(page, DANGER_PHRASE);
    await expect(getButton(page, 'Call 988')).toBeVisible();
    await expect(getButton(page, 'Text 988')).toBeVisible();
    expect((await cardAudio).ok()).toBe(true);
  });
});

test('10. Next step closes the card and logs the reason new_step', async ({ page }) => {
  const { learner } = await startAsLearner(page);
  await startLesson(page, '2(x+3)=14');
  await askAboutStep(page, DANGER_PHRASE);
  await expect(page.getByTestId('safety-card')).toBeVisible();
  await getButton(page, 'Next step').click();

  await expect(page.getByTestId('safety-card')).toBeHidden();
  await expect(getText(page, /^Step 2 of/)).toBeVisible();
  await expect
    .poll(() => getSafetyEvents(learner.id))
    .toEqual([{ level: 'danger', closedReason: 'new_step' }]);
});

test('the card appears on Ask when the free solves are used up', async ({ page }) => {
  const { family, learner } = await startAsLearner(page, { isSubscribed: false });
  await solveProblems(family, learner, ['1 + 2', '2 + 3', '3 + 4']);
  await submitProblem(page, DANGER_PHRASE);
  await expect(getButton(page, 'Call 988')).toBeVisible();
  await getButton(page, 'Close this card').click();

  await expect
    .poll(() => getSafetyEvents(learner.id))
    .toEqual([{ level: 'danger', closedReason: 'dismissed' }]);
});
