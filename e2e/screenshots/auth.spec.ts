import { expect, test } from '@playwright/test';

import { getButton, getField, getText } from '../support/app-actions';
import { saveScreenshot, texts } from '../support/screenshots';

const { auth, common, errors, support } = texts;

test('sign-up, sign-in and password reset', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, auth.tagline)).toBeVisible();
  await saveScreenshot(page, 'sign-up');

  await getField(page, auth.email).fill('sam@example.com');
  await getField(page, auth.password).fill('short');
  await getButton(page, auth.createAccount).click();
  await expect(getText(page, auth.passwordTooShort)).toBeVisible();
  await saveScreenshot(page, 'sign-up-invalid');

  await page.getByRole('tab', { name: auth.signIn }).click();
  await page.route('**/auth/sign-in', (route) => route.abort());
  await getButton(page, auth.signIn).click();
  await expect(getText(page, errors.network)).toBeVisible();
  await saveScreenshot(page, 'sign-in-unreachable');

  await getButton(page, auth.forgotPassword).click();
  await saveScreenshot(page, 'forgot-password');
  await getButton(page, auth.reset.send).click();
  await expect(getText(page, auth.reset.sentTitle)).toBeVisible();
  await saveScreenshot(page, 'forgot-password-sent');

  await getButton(page, auth.reset.support).click();
  await expect(getButton(page, support.compose)).toBeVisible();
  await saveScreenshot(page, 'support');
});

test('privacy policy', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: common.privacyPolicy }).click();
  await expect(page.getByRole('heading', { name: common.privacyPolicy })).toBeVisible();
  await saveScreenshot(page, 'privacy-policy');
});
