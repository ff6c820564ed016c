import { expect, type Page, test } from '@playwright/test';

import {
  enterParentPassword,
  getButton,
  getField,
  getText,
  openDashboard,
  openProfile,
  signIn,
} from '../support/app-actions';
import { addLearner, createFamily, solveProblems } from '../support/server-api';

async function openDashboardAfterSolving(page: Page, problems: string[]) {
  const family = await createFamily();
  await solveProblems(family, await addLearner(family), problems);
  await signIn(page, family.email);
  await openDashboard(page);
}

test('check 11: the dashboard lists each solved problem and its topic', async ({ page }) => {
  await openDashboardAfterSolving(page, ['2(x+3)=14', '3/4 + 1/6']);

  await expect(getButton(page, /x = 4/)).toContainText(/equations/i);
  await expect(getButton(page, /11\/12/)).toContainText(/fractions/i);
  await expect(page.getByLabel(/equations, 1 lesson/i)).toBeVisible();
  await expect(page.getByLabel(/subtracting fractions, 1 lesson/i)).toBeVisible();
});

test("a parent opens a child's lesson from the dashboard", async ({ page }) => {
  await openDashboardAfterSolving(page, ['2(x+3)=14']);

  await getButton(page, /x = 4/).click();

  await expect(getText(page, /Step 1 of \d/)).toBeVisible();
});

test('the dashboard asks for the password again after it was left', async ({ page }) => {
  await openDashboardAfterSolving(page, []);

  await getButton(page, 'Back').click();
  await getButton(page, 'Parent dashboard').click();

  await expect(getField(page, 'Parent password')).toBeVisible();
});

test('a purchase at the free limit lets the waiting problem be solved', async ({ page }) => {
  const family = await createFamily();
  await solveProblems(family, await addLearner(family), ['1 + 2', '3 + 4', '5 + 6']);
  await signIn(page, family.email);
  await openProfile(page, 'Mia');
  await getField(page, 'Your problem').fill('2(x+3)=14');
  const solveButton = page.getByRole('button', { name: 'Solve', exact: true });
  await solveButton.click();

  await getButton(page, 'Ask a parent').click();
  await enterParentPassword(page);
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Done').click();

  await expect(getField(page, 'Your problem')).toHaveValue('2(x+3)=14');
  await solveButton.click();
  await expect(getText(page, /Step 1 of \d/)).toBeVisible();
});
