import { expect, test } from '@playwright/test';

import {
  enterParentPassword,
  enterPin,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  startAsLearner,
} from '../support/app-actions';
import { language, saveScreenshot, texts } from '../support/screenshots';
import {
  addLearner,
  addPendingLearner,
  createFamily,
  PIN,
  waitForMailLink,
} from '../support/server-api';

const { auth, common, profiles, settings } = texts;

test('adding the first profile', async ({ page }) => {
  const { email } = await createFamily(language);
  await signIn(page, email, language);
  await saveScreenshot(page, 'profile-picker-empty');

  await getButton(page, profiles.addProfile).click();
  await expect(getText(page, auth.gate.title)).toBeVisible();
  await saveScreenshot(page, 'parent-password');

  await enterParentPassword(page, language);
  await getButton(page, profiles.form.save).click();
  await expect(getText(page, profiles.form.gradeMissing)).toBeVisible();
  await saveScreenshot(page, 'add-profile-invalid');

  await getField(page, profiles.form.firstName).fill('Mia');
  await page.getByRole('radio', { name: common.grades.K }).click();
  await getField(page, profiles.form.pin).fill(PIN);
  await getField(page, profiles.form.pinAgain).fill(PIN);
  await saveScreenshot(page, 'add-profile');

  await getButton(page, profiles.form.save).click();
  await expect(getText(page, '@example.com')).toBeVisible();
  await saveScreenshot(page, 'setup-note');

  await fetch(await waitForMailLink(email), { method: 'POST', body: new URLSearchParams() });
  await expect(getText(page, profiles.setup.readyMessage)).toBeVisible();
  await saveScreenshot(page, 'setup-confirmed');
});

test('choosing a profile', async ({ page }) => {
  const family = await createFamily();
  await addLearner(family, { firstName: 'Mia', grade: '3' });
  await addLearner(family, { firstName: 'Leo', grade: '8' });
  await addPendingLearner(family, { firstName: 'Ana', grade: 'college' });
  await signIn(page, family.email, language);
  await saveScreenshot(page, 'profile-picker');

  await addPendingLearner(family, { firstName: 'Maximiliano-Alejandro', grade: 'K' });
  await page.reload();
  await getButton(page, /^Maximiliano/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'profile-picker-long-name');

  await getButton(page, /^Leo/).click();
  await enterPin(page, '00');
  await saveScreenshot(page, 'pin-pad');

  await enterPin(page, '00');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'pin-pad-wrong');

  for (const remainingCount of ['3', '2', '1']) {
    await enterPin(page, '0000');
    await expect(page.getByRole('alert')).toContainText(remainingCount);
  }
  await enterPin(page, '0000');
  await expect(getText(page, /\d:\d\d/)).toBeVisible();
  await saveScreenshot(page, 'pin-pad-locked');
});

test('learner settings', async ({ page, context }) => {
  await startAsLearner(page, { language, deviceLanguage: language });
  await openTab(page, common.tabs.settings);
  await saveScreenshot(page, 'settings');

  await context.setOffline(true);
  await expect(getText(page, settings.offline)).toBeVisible();
  await saveScreenshot(page, 'settings-offline');
});
