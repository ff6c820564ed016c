import { expect, type Page, test } from '@playwright/test';

import {
  enterParentPassword,
  enterPin,
  getButton,
  getField,
  getText,
  openDashboard,
  openProfile,
  openTab,
  signIn,
  startAsLearner,
} from '../support/app-actions';
import {
  addLearner,
  addPendingLearner,
  callServer,
  createFamily,
  getMailLinks,
  PIN,
  waitForMailLink,
} from '../support/server-api';

const DAY_SECONDS = 24 * 60 * 60;

async function addMia(page: Page) {
  await getButton(page, 'Add profile').click();
  await enterParentPassword(page);
  await getField(page, 'First name').fill('Mia');
  await page.getByRole('radio', { name: 'Grade 3' }).click();
  await getField(page, '4-digit PIN').fill(PIN);
  await getField(page, 'PIN again').fill(PIN);
  await getButton(page, 'Save profile').click();
}

async function confirmProfile(browserTab: Page, link: string) {
  await browserTab.goto(link);
  await getButton(browserTab, 'Confirm profile').click();
  await expect(browserTab.getByRole('heading', { name: 'Profile confirmed' })).toBeVisible();
}

async function lockMia(page: Page) {
  await getButton(page, /^Mia/).click();
  for (const remainder of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, '0000');
    await expect(getText(page, `${remainder} left`)).toBeVisible();
  }
  await enterPin(page, '0000');
}

test('check 1: a new account starts with no profiles', async ({ page }) => {
  await signIn(page, (await createFamily()).email);

  await expect(getText(page, 'Add your first learner')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Add profile/, /Parent dashboard/]);
});

test('check 2: a new child profile awaits the mailed confirmation', async ({ page }) => {
  const { email } = await createFamily();
  await signIn(page, email);

  await addMia(page);

  await expect(getText(page, /Spam and Promotions/)).toBeVisible();
  await expect(getButton(page, 'Resend')).toBeDisabled();
  expect(await getMailLinks(email)).toHaveLength(1);
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Mia Grade 3 Awaiting confirmation$/)).toBeVisible();
});

test('check 3: a confirmation link works only once', async ({ page }) => {
  const family = await createFamily();
  await addPendingLearner(family);
  const link = await waitForMailLink(family.email);
  await confirmProfile(page, link);

  await page.goto(link);

  await expect(page.getByRole('heading', { name: 'Link already used' })).toBeVisible();
  await signIn(page, family.email);
  await openProfile(page, 'Mia');
});

test('check 4: Resend replaces an expired link', async ({ page, context }) => {
  const family = await createFamily();
  const { email } = family;
  await addPendingLearner(family);
  await callServer('POST', '/dev/age-confirmations', { body: { email, seconds: DAY_SECONDS + 1 } });
  await page.goto(await waitForMailLink(email));
  await expect(page.getByRole('heading', { name: 'Link expired' })).toBeVisible();

  await signIn(page, email);
  await getButton(page, /^Mia/).click();
  await enterParentPassword(page);
  await getButton(page, 'Resend').click();
  await confirmProfile(await context.newPage(), await waitForMailLink(email, 1));

  await expect(getText(page, 'Mia is all set!')).toBeVisible();
});

test('check 5: five wrong PINs lock the pad for 5 minutes', async ({ page }) => {
  const family = await createFamily();
  await addLearner(family);
  await signIn(page, family.email);

  await lockMia(page);

  await expect(getText(page, /Locked\. Try again in (5:00|4:\d\d)/)).toBeVisible();
  await page.reload();
  await getButton(page, /^Mia/).click();
  await expect(page.getByRole('button', { name: '1', exact: true })).toBeDisabled();
});

test('a parent unlocks a locked profile by resetting its PIN', async ({ page }) => {
  const family = await createFamily();
  await addLearner(family, { pin: '9999' });
  await signIn(page, family.email);
  await lockMia(page);

  await getButton(page, 'Forgot it? Ask a parent.').click();
  await enterParentPassword(page);
  await getField(page, '4-digit PIN').fill(PIN);
  await getField(page, 'PIN again').fill(PIN);
  await getButton(page, 'Save PIN').click();
  await getButton(page, 'Done').click();

  await openProfile(page, 'Mia');
});

test('a refused confirmation mail can be sent again at once', async ({ page }) => {
  const { email } = await createFamily();
  await callServer('POST', '/dev/refuse-mail', { body: { email, isRefusing: true } });
  await signIn(page, email);
  await addMia(page);
  await expect(getText(page, "Couldn't send, try again")).toBeVisible();

  await callServer('POST', '/dev/refuse-mail', { body: { email, isRefusing: false } });
  await getButton(page, 'Resend').click();

  await expect(getText(page, 'A new link is on its way.')).toBeVisible();
});

test('leaving an edited form asks first', async ({ page }) => {
  await signIn(page, (await createFamily()).email);
  await getButton(page, 'Add profile').click();
  await enterParentPassword(page);
  await getField(page, 'First name').fill('Mia');

  await getButton(page, 'Back').click();
  await getButton(page, 'Leave').click();

  await expect(getText(page, 'Add your first learner')).toBeVisible();
});

test('a parent renames a profile', async ({ page }) => {
  const family = await createFamily();
  await addLearner(family);
  await signIn(page, family.email);
  await openDashboard(page);

  await getButton(page, "Edit Mia's profile").click();
  await getField(page, 'First name').fill('प्रिया');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('radio', { name: 'प्रिया' })).toBeChecked();
});

test('the open profile and its language survive a restart', async ({ page }) => {
  await startAsLearner(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(getButton(page, 'Cambiar de perfil')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Ajustes' })).toBeVisible();
});

test('Switch profile returns to the Profile Picker', async ({ page }) => {
  await startAsLearner(page);

  await openTab(page, 'Settings');
  await getButton(page, 'Switch profile').click();

  await expect(getText(page, "Who's learning?")).toBeVisible();
});

test('an expired learner token asks for the PIN and returns to the same screen', async ({
  page,
}) => {
  const { family } = await startAsLearner(page);
  await openTab(page, 'Settings');
  await callServer('POST', '/dev/expire-tokens', { body: { email: family.email } });

  await page.getByRole('radio', { name: 'Español' }).click();
  await enterPin(page);

  await expect(getButton(page, 'Switch profile')).toBeVisible();
});
