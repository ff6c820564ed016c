import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import {
  enterParentPassword,
  getButton,
  getField,
  getText,
  openDashboard,
  signIn,
} from '../support/app-actions';
import {
  addLearner,
  addPendingLearner,
  createEmail,
  createFamily,
  PASSWORD,
  waitForMailLink,
} from '../support/server-api';

const NEW_PASSWORD = 'a new password';

async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByRole('tab', { name: 'Sign in' }).click();
  await getField(page, "Parent's email").fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function openAccount(page: Page, email: string) {
  await signIn(page, email);
  await openDashboard(page);
  await getButton(page, 'Account').click();
}

test('signing up ignores the case of the email and stray spaces', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');

  await getField(page, "Parent's email").fill(` ${email.toUpperCase()} `);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();

  await openDashboard(page);
  await getButton(page, 'Account').click();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('a forgotten password is reset by email', async ({ page }) => {
  const { email } = await createFamily();
  await page.goto('/');
  await page.getByRole('tab', { name: 'Sign in' }).click();
  await getButton(page, 'Forgot password?').click();
  await getField(page, "Parent's email").fill(email);
  await getButton(page, 'Send reset link').click();

  await page.goto(await waitForMailLink(email));
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await expect(page.getByRole('heading', { name: 'Password changed' })).toBeVisible();

  await page.goto('/');
  await submitSignIn(page, email, NEW_PASSWORD);
  await expect(getText(page, "Who's learning?")).toBeVisible();
});

test('a changed password is the one that signs in', async ({ page }) => {
  const { email } = await createFamily();
  await openAccount(page, email);

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await submitSignIn(page, email, NEW_PASSWORD);
  await expect(getText(page, "Who's learning?")).toBeVisible();
});

test('correcting a mistyped email sends the confirmation to the new one', async ({ page }) => {
  const family = await createFamily();
  const correctedEmail = createEmail();
  await addPendingLearner(family);
  await signIn(page, family.email);
  await getButton(page, /^Mia/).click();
  await enterParentPassword(page);

  await getButton(page, 'Wrong address? Change it').click();
  await getField(page, 'New email').fill(correctedEmail);
  await getField(page, 'Current password').fill(PASSWORD);
  await getButton(page, 'Save').click();

  await page.goto(await waitForMailLink(correctedEmail));
  await expect(getButton(page, 'Confirm profile')).toBeVisible();
});

test("the export holds the family's profiles", async ({ page }) => {
  const family = await createFamily();
  await addLearner(family);
  await openAccount(page, family.email);

  const download = page.waitForEvent('download');
  await getButton(page, 'Export family data').click();

  const familyData = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(familyData).toMatchObject({ profiles: [{ firstName: 'Mia' }] });
});

test('a deleted profile leaves the Profile Picker', async ({ page }) => {
  const family = await createFamily();
  await addLearner(family);
  await signIn(page, family.email);
  await openDashboard(page);

  await getButton(page, "Edit Mia's profile").click();
  await getButton(page, 'Delete profile').click();
  await getButton(page, 'Delete forever').click();

  await expect(getText(page, 'No learners yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Add your first learner')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ page }) => {
  const family = await createFamily();
  await addLearner(family);
  await openAccount(page, family.email);

  await getButton(page, 'Delete account').click();
  await expect(getText(page, 'Cancel in the store')).toBeVisible();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete forever').click();

  await submitSignIn(page, family.email, PASSWORD);
  await expect(getText(page, "That email and password don't match.")).toBeVisible();
});

test.describe('on a device in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("the account can take the device's time zone", async ({ page }) => {
    await openAccount(page, (await createFamily()).email);

    await getButton(page, 'Language and time zone').click();
    await getButton(page, 'Match this device').click();

    await expect(page.getByText('English · America/New York', { exact: true })).toBeVisible();
  });
});
