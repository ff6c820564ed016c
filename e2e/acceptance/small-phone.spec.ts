import { expect, type Page, test } from '@playwright/test';

import { getButton, getField, startAsLearner, TEXTS } from '../support/app-actions';
import { getCurrentStep, startLesson } from '../support/lesson-actions';

const { ask, mathInput } = TEXTS.en;
const EQUATION = '2(x + 3) = 14';
/** Leaves room for fractions of a pixel. */
const FULLY_VISIBLE = { ratio: 0.98 };

test.use({ viewport: { width: 320, height: 640 } });

async function openThirdStep(page: Page) {
  await startAsLearner(page);
  await startLesson(page, EQUATION);
  await getButton(page, 'Next step').click();
  await getButton(page, 'Next step').click();
}

test('the last math key is in view', async ({ page }) => {
  await startAsLearner(page);
  await getField(page, ask.problemLabel).fill(EQUATION);

  await expect(getButton(page, mathInput.keys.squareRoot)).toBeInViewport(FULLY_VISIBLE);
});

test('a math key is at least 44 points wide', async ({ page }) => {
  await startAsLearner(page);

  const box = await getButton(page, mathInput.keys.plus).boundingBox();

  expect(box?.width).toBeGreaterThanOrEqual(44);
});

test('an enlarged diagram opens whole', async ({ page }) => {
  await openThirdStep(page);

  await getButton(page, /^Diagram/).click();

  await expect(page.locator('[aria-modal] svg')).toBeInViewport(FULLY_VISIBLE);
});

test('the current step is in view at 200% text', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('chalkstep.dev.fontScale', '2'));

  await openThirdStep(page);

  await expect(getCurrentStep(page)).toBeInViewport(FULLY_VISIBLE);
});
