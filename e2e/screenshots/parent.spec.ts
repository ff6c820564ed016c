import { expect, test } from '@playwright/test';

import { getButton, getText, openDashboard, signIn } from '../support/app-actions';
import { language, saveScreenshot, texts } from '../support/screenshots';
import { addPendingLearner, createFamily } from '../support/server-api';

const { common, parent, paywall, profiles } = texts;

test('dashboard and profile editing', async ({ page }) => {
  await signIn(page, 'subscribed@example.com', language);
  await openDashboard(page, language);
  await page.getByRole('radio', { name: 'Leo' }).click();
  await expect(getText(page, parent.dashboard.safetyTitle)).toBeVisible();
  await saveScreenshot(page, 'dashboard');

  await page
    .getByRole('heading', { name: parent.dashboard.lessonsLabel })
    .evaluate((label) => label.scrollIntoView());
  await saveScreenshot(page, 'dashboard-lessons');

  await getButton(page, parent.dashboard.manage.replace('{{name}}', 'Leo')).click();
  await saveScreenshot(page, 'edit-profile');

  await getButton(page, profiles.edit.delete).click();
  await expect(getText(page, profiles.edit.deleteMessage)).toBeVisible();
  await saveScreenshot(page, 'delete-profile');

  await getButton(page, common.cancel).click();
  await getButton(page, profiles.edit.resetPin).click();
  await expect(getText(page, profiles.edit.deleteMessage)).toBeHidden();
  await saveScreenshot(page, 'reset-pin');
});

test('dashboard without profiles', async ({ page }) => {
  await signIn(page, (await createFamily(language)).email, language);
  await openDashboard(page, language);
  await expect(getText(page, parent.dashboard.emptyTitle)).toBeVisible();
  await saveScreenshot(page, 'dashboard-empty');
});

test('account and subscription', async ({ page }) => {
  const family = await createFamily(language);
  await addPendingLearner(family);
  await signIn(page, family.email, language);
  await openDashboard(page, language);
  await expect(getText(page, parent.dashboard.noLessonsTitle)).toBeVisible();
  await saveScreenshot(page, 'dashboard-pending');

  await getButton(page, parent.account.title).click();
  await expect(getText(page, family.email)).toBeVisible();
  await saveScreenshot(page, 'account');

  for (const [name, title] of [
    ['change-email', parent.account.changeEmail],
    ['change-password', parent.account.changePassword],
    ['delete-account', parent.account.delete],
  ] as const) {
    await getButton(page, title).click();
    await saveScreenshot(page, name);
    await page.getByRole('button', { name: common.back, exact: true }).click();
  }

  await getButton(page, parent.account.signOut).click();
  await expect(getText(page, parent.account.signOutTitle)).toBeVisible();
  await saveScreenshot(page, 'sign-out');
  await getButton(page, common.cancel).click();

  await getButton(page, parent.account.subscription).click();
  await expect(getText(page, paywall.singlePeriod.year)).toBeVisible();
  await saveScreenshot(page, 'paywall');

  await page.getByRole('button', { name: paywall.subscribe, exact: true }).click();
  await expect(getText(page, paywall.activeTitle)).toBeVisible();
  await saveScreenshot(page, 'paywall-active');
});
