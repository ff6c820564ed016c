import { expect, type Page } from '@playwright/test';

import type { Language } from '@/lib/languages';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { hi } from '@/locales/hi';
import { zh } from '@/locales/zh';

import {
  addLearner,
  createFamily,
  PASSWORD,
  PIN,
  solveProblems,
  subscribeFamily,
} from './server-api';

export const TEXTS = { en, es, zh, hi };

/** Screens below the top of a stack stay in the page, hidden, so this matches visible text only. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function signIn(page: Page, email: string, language: Language = 'en') {
  const { auth, profiles } = TEXTS[language];
  await page.goto('/');
  await page.getByRole('tab', { name: auth.signIn }).click();
  await getField(page, auth.email).fill(email);
  await getField(page, auth.password).fill(PASSWORD);
  await getButton(page, auth.signIn).click();
  await expect(getText(page, profiles.picker.title)).toBeVisible();
}

export async function enterPin(page: Page, pin = PIN) {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
}

export async function openProfile(page: Page, firstName: string) {
  await getButton(page, new RegExp(`^${firstName}`)).click();
  await enterPin(page);
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function enterParentPassword(page: Page, language: Language = 'en') {
  const field = getField(page, TEXTS[language].auth.gate.password);
  await field.fill(PASSWORD);
  await field.press('Enter');
  await expect(field).toBeHidden();
}

export async function openDashboard(page: Page, language: Language = 'en') {
  await getButton(page, TEXTS[language].profiles.picker.dashboard).click();
  await enterParentPassword(page, language);
}

interface LearnerOptions extends NonNullable<Parameters<typeof addLearner>[1]> {
  isSubscribed?: boolean;
  /** The browser's language, which the screens before the PIN use. */
  deviceLanguage?: Language;
  /** Problems that the child has solved before, on another device. */
  solvedProblems?: string[];
}

/** Creates a family with one confirmed child, signs in and opens the child's Ask tab. */
export async function startAsLearner(
  page: Page,
  { isSubscribed = true, deviceLanguage, solvedProblems, ...profileFields }: LearnerOptions = {},
) {
  const family = await createFamily();
  if (isSubscribed) await subscribeFamily(family);
  const learner = await addLearner(family, { firstName: 'Leo', grade: '8', ...profileFields });
  if (solvedProblems) await solveProblems(family, learner, solvedProblems);
  await signIn(page, family.email, deviceLanguage);
  await openProfile(page, learner.firstName);
  return { family, learner };
}
