import { expect, type Page, test } from '@playwright/test';

import { getButton, getField, getText, startAsLearner } from '../support/app-actions';
import {
  finishLesson,
  getCaption,
  getCurrentStep,
  startLesson,
  submitProblem,
} from '../support/lesson-actions';

/** Returns the growing set of step indexes whose narration audio the server delivered. */
function recordNarratedSteps(page: Page) {
  const stepIndexes = new Set<number>();
  page.on('response', (response) => {
    const match = /\/steps\/(\d+)\/speech\.wav/.exec(response.url());
    if (match && response.ok() && response.request().method() === 'GET')
      stepIndexes.add(Number(match[1]));
  });
  return stepIndexes;
}

test('7. distribution, subtraction and division are separate narrated steps', async ({ page }) => {
  await startAsLearner(page);
  const narratedSteps = recordNarratedSteps(page);
  await startLesson(page, '2(x+3)=14');
  await expect(page.getByTestId('avatar-speaking')).toBeVisible();
  const steps = await finishLesson(page);

  expect(steps.map(({ title }) => title).join('\n')).toMatch(
    /Distribut.*\n[^]*Subtract.*\n[^]*Divide/,
  );
  expect(steps.filter(({ caption }) => caption === '')).toEqual([]);
  await expect.poll(() => narratedSteps.size).toBe(steps.length);
  await expect(page.getByRole('img', { name: 'x = 4' })).toBeVisible();
});

test('8. a Spanish profile is narrated in Spanish', async ({ page }) => {
  await startAsLearner(page, { language: 'es' });
  await startLesson(page, '2(x+3)=14', 'es');
  await expect(page.getByTestId('avatar-speaking')).toBeVisible();
  const narration = (await finishLesson(page, 'es')).map(({ caption }) => caption).join(' ');

  expect(narration).toMatch(/lados/);
  expect(narration).not.toMatch(/\b(the|both|sides)\b/i);
});

test('a socket that drops between steps loses and doubles none', async ({ page }) => {
  let connectionCount = 0;
  let stepCount = 0;
  await page.routeWebSocket(/\/events$/, (socket) => {
    connectionCount += 1;
    const isFirstConnection = connectionCount === 1;
    socket.connectToServer().onMessage((message) => {
      const event = JSON.parse(String(message));
      stepCount = event.stepCount ?? stepCount;
      if (isFirstConnection && event.step?.index === 2) void socket.close({ code: 1011 });
      else if (!isFirstConnection || event.step?.index < 2) socket.send(message);
    });
  });
  await startAsLearner(page);
  // With REST unavailable, the steps can only come from the second connection.
  await page.route(/\/sessions\/[^/]+$/, (route) => route.abort());
  await startLesson(page, '2(x+3)=14');

  expect(await finishLesson(page)).toHaveLength(stepCount);
  expect(connectionCount).toBe(2);
});

test('the steps arrive over REST when no socket connects', async ({ page }) => {
  await page.routeWebSocket(/\/events$/, (socket) => socket.close({ code: 1011 }));
  await startAsLearner(page);
  await startLesson(page, '2(x+3)=14');
  await finishLesson(page);

  await expect(page.getByRole('img', { name: 'x = 4' })).toBeVisible();
});

test('a math key is inserted at the cursor', async ({ page }) => {
  await startAsLearner(page);
  const field = getField(page, 'Your problem');
  await field.pressSequentially('127');
  await field.press('ArrowLeft');
  await getButton(page, 'Times').click();
  await getButton(page, 'Minus').click();

  await expect(field).toHaveValue('12×−7');
});

test('an invalid problem names its cause and can be edited', async ({ page }) => {
  await startAsLearner(page);
  await submitProblem(page, '5/0 + 1');
  await expect(getText(page, /divides by zero/)).toBeVisible();
  await getButton(page, 'Edit the problem').click();
  await startLesson(page, '6/2 + 1');
  await finishLesson(page);

  await expect(page.getByRole('img', { name: '4', exact: true })).toBeVisible();
});

test("the verifier checks the learner's own next line", async ({ page }) => {
  await startAsLearner(page);
  await startLesson(page, '2(x+3)=14');
  await getButton(page, 'Let me try').click();
  const field = getField(page, 'Your next line');

  await field.fill('2x + 5 = 14');
  await field.press('Enter');
  await expect(getCaption(page)).toContainText('Not quite');

  await field.fill('2x = 8');
  await field.press('Enter');
  await expect(getCaption(page)).toContainText('that follows');
});

test('swiping the board moves to the next step', async ({ page }) => {
  await startAsLearner(page);
  await startLesson(page, '2(x+3)=14');
  const { x = 0, y = 0 } = (await getCurrentStep(page).boundingBox()) ?? {};
  await page.mouse.move(x + 280, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 60, { steps: 10 });
  await page.mouse.up();

  await expect(getText(page, /^Step 2 of/)).toBeVisible();
});
