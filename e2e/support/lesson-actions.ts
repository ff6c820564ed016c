import { expect, type Locator, type Page } from '@playwright/test';

import type { Session } from '@/lib/api/lesson-types';
import type { Language } from '@/lib/languages';

import { getButton, getField, TEXTS } from './app-actions';
import { addLearner, callServer, createFamily, subscribeFamily, unlockLearner } from './server-api';
import { settings } from './settings';

export const WORKSHEET_PROBLEMS = [
  'x + 7 = 12',
  '2(x + 3) = 14',
  '5y − 4 = 3y + 10',
  '3n + 1 = 16',
];

export function getCurrentStep(page: Page) {
  return page.getByTestId('current-step').filter({ visible: true });
}

export function getCaption(page: Page) {
  return page.getByTestId('caption').filter({ visible: true });
}

export async function submitProblem(page: Page, text: string, language: Language = 'en') {
  const { ask } = TEXTS[language];
  await getField(page, ask.problemLabel).fill(text);
  await page.getByRole('button', { name: ask.solve, exact: true }).click();
}

export async function startLesson(page: Page, text: string, language: Language = 'en') {
  await submitProblem(page, text, language);
  await expect(getCurrentStep(page)).toBeVisible();
}

/** Steps through to the Summary, and returns the title and caption of each step. */
export async function finishLesson(page: Page, language: Language = 'en') {
  const { whiteboard, summary } = TEXTS[language];
  const nextButton = getButton(page, whiteboard.next);
  const steps = [];
  await expect(getCurrentStep(page)).toBeVisible();
  for (;;) {
    const title = await getCurrentStep(page).getByRole('heading').first().innerText();
    steps.push({ title, caption: await getCaption(page).innerText() });
    if (!(await nextButton.isVisible())) break;
    await nextButton.click();
    await expect(getCurrentStep(page)).toHaveText(new RegExp(`^${steps.length + 1}`));
  }
  await getButton(page, whiteboard.finish).click();
  await expect(page.getByRole('heading', { name: summary.heading })).toBeVisible();
  return steps;
}

export async function askAboutStep(page: Page, text: string, language: Language = 'en') {
  const field = getField(page, TEXTS[language].whiteboard.question.placeholder);
  await field.fill(text);
  await field.press('Enter');
}

/** Presses the microphone and returns once a second has been recorded. The mouse stays down. */
export async function holdMicrophone(page: Page, language: Language = 'en') {
  await getButton(page, TEXTS[language].voice.startLabel).hover();
  await page.mouse.down();
  await expect(page.getByText(/^0:0[1-9] \/ 1:00$/)).toBeVisible();
}

/** Slides the held mouse to the left edge, where releasing it cancels the recording. */
export async function slideToCancel(page: Page, language: Language = 'en') {
  const { voice } = TEXTS[language];
  const box = await getButton(page, voice.stopLabel).boundingBox();
  if (!box) throw new Error('The recording button has no bounding box.');
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
  await page.mouse.move(20, box.y + box.height / 2, { steps: 5 });
}

/** The dev server has one transcript for all recordings, so tests that speak must run serially. */
export async function speakText(page: Page, text: string) {
  await fetch(`${settings.serverUrl}/dev/transcript`, {
    method: 'POST',
    body: new URLSearchParams({ text }),
  });
  await holdMicrophone(page);
  await page.mouse.up();
}

/** Returns a picture of a printed worksheet with numbered `problems`. */
export async function renderWorksheet(page: Page, problems: string[]) {
  const sheetPage = await page.context().newPage();
  await sheetPage.setViewportSize({ width: 850, height: 1100 });
  await sheetPage.setContent(`
    <body style="margin: 0; padding: 70px 110px; background: #fffefa; font: 54px serif">
      <h1 style="font-size: 58px; margin: 0">Solving equations</h1>
      ${problems.map((text, index) => `<p style="margin: 140px 0 0">${index + 1}.&emsp;${text}</p>`).join('')}
    </body>`);
  const image = await sheetPage.screenshot();
  await sheetPage.close();
  return image;
}

export async function choosePhoto(page: Page, button: Locator, image: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name: 'page.png', mimeType: 'image/png', buffer: image });
}

export async function createOtherLearnerToken() {
  const family = await createFamily();
  await subscribeFamily(family);
  return unlockLearner(family, await addLearner(family));
}

/**
 * Clicks `button`, and returns the answer to the practice problem that it generates. `token` must
 * belong to another learner, since a problem whose steps the learner has seen does not count.
 */
export async function openPracticeProblem(page: Page, button: Locator, token: string) {
  const [response] = await Promise.all([
    page.waitForResponse(
      (reply) => reply.url().endsWith('/practice-problems') && reply.request().method() === 'POST',
    ),
    button.click(),
  ]);
  const { text } = await response.json();
  const { sessionId } = await callServer<{ sessionId: string }>('POST', '/problems', {
    token,
    body: { text },
  });
  const getSession = () => callServer<Session>('GET', `/sessions/${sessionId}`, { token });
  await expect.poll(getSession).toMatchObject({ status: 'done' });
  return String((await getSession()).answer?.values.join(', '));
}

export async function submitPracticeAnswer(page: Page, text: string, language: Language = 'en') {
  const { practice } = TEXTS[language];
  await getField(page, practice.answerLabel).fill(text);
  await getButton(page, practice.check).click();
}
