import { expect, type Page, test } from '@playwright/test';

import type { Session } from '@/lib/api/lesson-types';

import { getButton, getField, getText, startAsLearner } from '../support/app-actions';
import {
  askAboutStep,
  choosePhoto,
  createOtherLearnerToken,
  finishLesson,
  getCaption,
  holdMicrophone,
  openPracticeProblem,
  renderWorksheet,
  slideToCancel,
  startLesson,
  submitPracticeAnswer,
  submitProblem,
  WORKSHEET_PROBLEMS,
} from '../support/lesson-actions';
import { language, saveScreenshot, texts } from '../support/screenshots';
import { solveProblems } from '../support/server-api';

const { ask, common, errors, mathInput, photo, practice, safety, summary, voice, whiteboard } =
  texts;
const LEARNER = { language, deviceLanguage: language };
const EQUATION = '2(x + 3) = 14';

/** Shows a state that only a language model or a slow server produces, by patching the session. */
async function patchSessions(page: Page, patch: (session: Session) => Partial<Session>) {
  await page.routeWebSocket(/\/events$/, () => undefined);
  await page.route(/\/sessions\/[^/]+$/, async (route) => {
    const response = await route.fetch();
    const session: Session = await response.json();
    await route.fulfill({ response, json: { ...session, ...patch(session) } });
  });
}

async function closeSheet(page: Page) {
  const closeButton = page.locator('[aria-modal]').getByRole('button', { name: common.close });
  await closeButton.click();
  await expect(closeButton).toBeHidden();
}

test('ask', async ({ page, context }) => {
  const { family, learner } = await startAsLearner(page, { ...LEARNER, isSubscribed: false });
  await getField(page, ask.problemLabel).fill(EQUATION);
  await saveScreenshot(page, 'ask');

  await getButton(page, mathInput.showKeyboard).click();
  await page.getByRole('tab', { name: mathInput.tabs.calculus }).click();
  await getButton(page, mathInput.hideKeyboard).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'ask-math-keyboard');
  await getButton(page, mathInput.hideKeyboard).click();

  await holdMicrophone(page, language);
  await saveScreenshot(page, 'ask-recording');
  await slideToCancel(page, language);
  await expect(getText(page, voice.releaseToCancel)).toBeVisible();
  await page.mouse.up();

  await submitProblem(page, 'I give up', language);
  await expect(getCaption(page)).toBeVisible();
  await saveScreenshot(page, 'ask-encouragement');

  await submitProblem(page, 'Nobody likes me and I cry every night', language);
  await expect(page.getByTestId('safety-card')).toBeVisible();
  await saveScreenshot(page, 'ask-distress-card');
  await getButton(page, safety.close).click();

  await solveProblems(family, learner, ['1 + 2', '2 + 3', '3 + 4']);
  await submitProblem(page, EQUATION, language);
  await expect(getText(page, ask.limit.title)).toBeVisible();
  await saveScreenshot(page, 'ask-limit');
  await getButton(page, ask.limit.later).click();

  await context.setOffline(true);
  await getText(page, ask.offlineTitle).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'ask-offline');
});

test('whiteboard', async ({ page }) => {
  await startAsLearner(page, LEARNER);
  await startLesson(page, EQUATION, language);
  await getButton(page, whiteboard.next).click();
  await getButton(page, whiteboard.next).click();
  await saveScreenshot(page, 'whiteboard');

  await getButton(page, new RegExp(`^${whiteboard.diagram.title}`)).click();
  await saveScreenshot(page, 'whiteboard-diagram');
  await getButton(page, whiteboard.diagram.zoomIn).click();
  await saveScreenshot(page, 'whiteboard-diagram-zoomed');
  await closeSheet(page);

  await getButton(page, whiteboard.explainMore).click();
  await expect(getButton(page, whiteboard.explainMore)).toBeEnabled();
  await saveScreenshot(page, 'whiteboard-explanation');

  await holdMicrophone(page, language);
  await saveScreenshot(page, 'whiteboard-recording');
  await slideToCancel(page, language);
  await page.mouse.up();

  await askAboutStep(page, 'I want to kill myself', language);
  await expect(page.getByTestId('safety-card')).toBeVisible();
  await saveScreenshot(page, 'whiteboard-danger-card');
  await getButton(page, whiteboard.next).click();

  await getButton(page, whiteboard.report.title).click();
  await saveScreenshot(page, 'whiteboard-report');
  await closeSheet(page);

  await getButton(page, whiteboard.attempt.start).click();
  await getField(page, whiteboard.attempt.label).fill('x = 4');
  await page.keyboard.press('Enter');
  await expect(getCaption(page)).toHaveText(whiteboard.attempt.verdicts.follows);
  await saveScreenshot(page, 'whiteboard-let-me-try');

  await getButton(page, new RegExp(`^${common.edit}$`)).click();
  await saveScreenshot(page, 'edit-problem');
  await startLesson(page, '3/4 + 1/6', language);
  await getButton(page, whiteboard.next).click();
  await saveScreenshot(page, 'whiteboard-fractions');
});

test('whiteboard without a solution', async ({ page }) => {
  await startAsLearner(page, LEARNER);
  await submitProblem(page, 'Why do plants need sunlight?', language);
  await expect(getText(page, whiteboard.failure.titles.unsupported)).toBeVisible();
  await saveScreenshot(page, 'whiteboard-unsupported');

  await getButton(page, whiteboard.failure.askAnother).click();
  await submitProblem(page, '5/0', language);
  await expect(getText(page, whiteboard.failure.titles.invalid)).toBeVisible();
  await saveScreenshot(page, 'whiteboard-invalid');
});

test('whiteboard while solving, and after a timeout', async ({ page }) => {
  let patch: Partial<Session> = { status: 'solving', steps: [] };
  await patchSessions(page, () => patch);
  await startAsLearner(page, LEARNER);
  await submitProblem(page, EQUATION, language);
  await expect(getCaption(page)).toHaveText(whiteboard.solving);
  await saveScreenshot(page, 'whiteboard-solving', { isLoading: true });

  patch = { status: 'failed', failureCode: 'timeout', canRetry: true, steps: [] };
  await expect(getButton(page, common.retry)).toBeVisible();
  await saveScreenshot(page, 'whiteboard-timeout');
});

test('code step and unchecked answer', async ({ page }) => {
  await patchSessions(page, ({ problem, steps }) => ({
    problem: { ...problem, text: 'What does this Python program print?', svg: null },
    answer: { values: [], text: '5', svg: null, checkText: null, verification: 'unchecked' },
    topics: [{ id: 'general-cs', name: common.subjects.cs, subject: 'cs' }],
    practiceTopicId: null,
    steps: steps.slice(0, 1).map((step) => ({
      ...step,
      title: 'Add the next square',
      narration: 'Now n is 2, so we add 4 to the total.',
      boardMarkup:
        'total = 0  # running sum\nfor n in range(3):\n    total += n * n\nprint("Sum:", total)',
      boardSvg: null,
      diagramSvg: null,
      verification: 'unchecked',
      canTryNextLine: false,
      code: {
        language: 'python',
        currentLine: 3,
        trace: {
          columns: ['n', 'total'],
          rows: [
            ['0', '0'],
            ['1', '1'],
            ['2', '5'],
          ],
        },
      },
    })),
  }));
  await startAsLearner(page, LEARNER);
  await startLesson(page, EQUATION, language);
  await saveScreenshot(page, 'whiteboard-code');

  await finishLesson(page, language);
  await saveScreenshot(page, 'summary-unchecked');
});

test('photo', async ({ page }) => {
  await startAsLearner(page, LEARNER);
  const libraryButton = getButton(page, photo.library);
  await choosePhoto(page, libraryButton, await renderWorksheet(page, []));
  await expect(getText(page, errors.photo_has_no_problems)).toBeVisible();
  await saveScreenshot(page, 'photo-retake');

  const image = await renderWorksheet(page, WORKSHEET_PROBLEMS);
  await page.route(
    '**/problems/image',
    async (route) => {
      await expect(page.getByTestId('avatar-thinking')).toBeVisible();
      await saveScreenshot(page, 'photo-uploading');
      await route.abort();
    },
    { times: 1 },
  );
  await choosePhoto(page, libraryButton, image);
  await expect(getButton(page, common.retry)).toBeVisible();
  await saveScreenshot(page, 'photo-failed');

  await getButton(page, common.retry).click();
  await page.getByRole('radio', { name: photo.select.problem.replace('{{label}}', '2') }).click();
  await expect(page.getByRole('img', { name: photo.title })).toHaveJSProperty('complete', true);
  await saveScreenshot(page, 'problem-select');

  await getButton(page, photo.select.solve.replace('{{label}}', '2')).click();
  await finishLesson(page, language);
  await expect(getText(page, summary.nextOnPage)).toBeVisible();
  await saveScreenshot(page, 'summary-photo');

  await getText(page, summary.nextOnPage).click();
  await saveScreenshot(page, 'problem-select-solved');

  const pageImage = page.getByRole('img', { name: photo.title });
  const getImageWidth = async () => (await pageImage.boundingBox())?.width ?? 0;
  const fittedWidth = await getImageWidth();
  await pageImage.dblclick({ position: { x: 8, y: 8 }, delay: 30 });
  await expect.poll(getImageWidth).toBeGreaterThan(fittedWidth * 2);
  await saveScreenshot(page, 'problem-select-zoomed', { intendedFault: 'overflowing' });
});

test('summary and practice', async ({ page }) => {
  const token = await createOtherLearnerToken();
  await startAsLearner(page, LEARNER);
  await startLesson(page, EQUATION, language);
  await finishLesson(page, language);
  await saveScreenshot(page, 'summary');

  await getText(page, summary.reviewSteps).click();
  await getButton(page, whiteboard.next).click();
  await saveScreenshot(page, 'whiteboard-read-only');
  await page.getByRole('button', { name: common.close, exact: true }).click();

  let answer = await openPracticeProblem(page, getButton(page, summary.trySimilar), token);
  await saveScreenshot(page, 'practice');

  await getButton(page, practice.hint).click();
  await expect(getCaption(page)).not.toHaveText(practice.prompt);
  await submitPracticeAnswer(page, '987', language);
  await expect(getCaption(page)).toHaveText(practice.grades.incorrect);
  await saveScreenshot(page, 'practice-incorrect');

  await submitPracticeAnswer(page, answer, language);
  await expect(getCaption(page)).toHaveText(practice.grades.correct);
  await saveScreenshot(page, 'practice-correct');

  for (let problemCount = 1; problemCount < 3; problemCount += 1) {
    answer = await openPracticeProblem(page, getButton(page, practice.nextProblem), token);
    await submitPracticeAnswer(page, answer, language);
  }
  await expect(getText(page, practice.mastered.title)).toBeVisible();
  await saveScreenshot(page, 'practice-mastered');
});
