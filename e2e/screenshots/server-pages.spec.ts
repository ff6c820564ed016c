import { expect, test } from '@playwright/test';

import { language, saveScreenshot } from '../support/screenshots';
import {
  addPendingLearner,
  callServer,
  createFamily,
  waitForMailLink,
} from '../support/server-api';

const DAY_SECONDS = 24 * 60 * 60;

test('confirmation link', async ({ page }) => {
  const family = await createFamily(language);
  await addPendingLearner(family);
  const link = await waitForMailLink(family.email);
  await page.goto(link);
  await saveScreenshot(page, 'web-confirm');

  await page.getByRole('button').click();
  await expect(page.getByRole('button')).toBeHidden();
  await saveScreenshot(page, 'web-confirmed');

  await page.goto(link);
  await saveScreenshot(page, 'web-link-used');
});

test('expired confirmation link', async ({ page }) => {
  const family = await createFamily(language);
  const { email } = family;
  await addPendingLearner(family);
  await callServer('POST', '/dev/age-confirmations', { body: { email, seconds: DAY_SECONDS } });
  await page.goto(await waitForMailLink(email));
  await saveScreenshot(page, 'web-link-expired');
});

test('password reset link', async ({ page }) => {
  const { email } = await createFamily(language);
  await callServer('POST', '/auth/password-reset', { body: { email } });
  await page.goto(await waitForMailLink(email));
  await saveScreenshot(page, 'web-reset-password');
});
