import { expect, test } from '@playwright/test';

import {
  enterParentPassword,
  getButton,
  getField,
  getText,
  openDashboard,
  openTab,
  signIn,
  startAsLearner,
} from '../support/app-actions';
import {
  askAboutStep,
  choosePhoto,
  renderWorksheet,
  startLesson,
  submitProblem,
  WORKSHEET_PROBLEMS,
} from '../support/lesson-actions';
import { language, saveScreenshot, texts } from '../support/screenshots';
import { addLearner, callServer, createFamily, PIN } from '../support/server-api';

const { common, errors, parent, path, photo, profiles, safety, voice } = texts;
const LEARNER = { language, deviceLanguage: language };

test('denied microphone and failed messages', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
  });
  await startAsLearner(page, LEARNER);
  await getButton(page, voice.startLabel).click({ delay: 500 });
  await getButton(page, common.openSettings).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'ask-microphone-denied');

  await page.route('**/problems', (route) => route.abort(), { times: 1 });
  await submitProblem(page, '2(x + 3) = 14', language);
  await getButton(page, safety.helpLink).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'ask-unreachable');

  await getButton(page, safety.helpLink).click();
  await saveScreenshot(page, 'ask-help-card');
  await getButton(page, safety.close).click();

  await startLesson(page, '2(x + 3) = 14', language);
  await page.route('**/questions', (route) => route.abort());
  await askAboutStep(page, '?', language);
  await expect(getText(page, errors.network)).toBeVisible();
  await saveScreenshot(page, 'whiteboard-question-failed');
});

test('denied camera and unreadable photo', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
  });
  await startAsLearner(page, LEARNER);
  await getButton(page, photo.takePhoto).click();
  await getButton(page, common.openSettings).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'ask-camera-denied');

  await page.route('**/problems/image', (route) =>
    route.fulfill({ status: 422, json: { code: 'photo_unreadable' } }),
  );
  const image = await renderWorksheet(page, WORKSHEET_PROBLEMS);
  await choosePhoto(page, getButton(page, photo.library), image);
  await expect(getText(page, errors.photo_unreadable)).toBeVisible();
  await saveScreenshot(page, 'photo-unreadable');
});

test('practice before it has loaded, and a crash', async ({ page }) => {
  await startAsLearner(page, LEARNER);
  await openTab(page, common.tabs.path);
  await page.route('**/practice-problems', async (route) => {
    await saveScreenshot(page, 'practice-loading', { isLoading: true });
    await route.fulfill({ status: 409, json: { code: 'practice_unavailable' } });
  });
  await page.getByText(path.practice, { exact: true }).click();
  await expect(getText(page, errors.practice_unavailable)).toBeVisible();
  await saveScreenshot(page, 'practice-error');

  await page.route('**/path', (route) => route.fulfill({ json: { items: [null] } }));
  await page.reload();
  await openTab(page, common.tabs.path);
  await expect(getText(page, common.crash.title)).toBeVisible();
  await saveScreenshot(page, 'crash');
});

test('parent screens before they have loaded', async ({ page }) => {
  const family = await createFamily(language);
  await addLearner(family);
  await page.route('**/profiles', () => undefined);
  await signIn(page, family.email, language);
  await saveScreenshot(page, 'profile-picker-loading', { isLoading: true });

  await page.route('**/profiles', (route) => route.abort());
  await page.reload();
  await expect(getButton(page, common.retry)).toBeVisible();
  await saveScreenshot(page, 'profile-picker-error');

  await page.unroute('**/profiles');
  await page.route(/\/(dashboard(\?.*)?|subscription)$/, (route) => route.abort());
  await page.route(
    /\/dashboard(\?.*)?$/,
    async (route) => {
      await saveScreenshot(page, 'dashboard-loading', { isLoading: true });
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, common.retry).click();
  await openDashboard(page, language);
  await expect(getButton(page, common.retry)).toBeVisible();
  await saveScreenshot(page, 'dashboard-error');

  await getButton(page, parent.account.title).click();
  await getButton(page, parent.account.subscription).click();
  await expect(getButton(page, common.retry)).toBeVisible();
  await saveScreenshot(page, 'paywall-error');
});

test('abandoned form and refused mail', async ({ page }) => {
  const { email } = await createFamily(language);
  await callServer('POST', '/dev/refuse-mail', { body: { email, isRefusing: true } });
  await signIn(page, email, language);
  await getButton(page, profiles.addProfile).click();
  await enterParentPassword(page, language);
  await getField(page, profiles.form.firstName).fill('Mia');
  await page.getByRole('button', { name: common.back, exact: true }).click();
  await expect(getText(page, profiles.discard.title)).toBeVisible();
  await saveScreenshot(page, 'add-profile-discard');

  await getButton(page, common.cancel).click();
  await page.getByRole('radio', { name: common.grades.K }).click();
  await getField(page, profiles.form.pin).fill(PIN);
  await getField(page, profiles.form.pinAgain).fill(PIN);
  await getButton(page, profiles.form.save).click();
  await expect(getText(page, errors.mail_failed)).toBeVisible();
  await saveScreenshot(page, 'setup-note-mail-failed');
});
