import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { TEXTS } from './app-actions';
import { settings } from './settings';

/** The language of both the browser and the profiles in a screenshot run. */
export const language = settings.screenshotLanguage;
export const texts = TEXTS[language];

async function listLowContrastText(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withRules('color-contrast').analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map((node) => `${node.html} ${node.failureSummary}`),
  );
}

/**
 * Writes screenshots/<language>-<width>-x<font scale>/<name>-<light|dark>.png once nothing is
 * loading, and fails the test if any text on the screen is below the WCAG AA contrast.
 */
export async function saveScreenshot(page: Page, name: string, { isLoading = false } = {}) {
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: texts.common.loading })).toHaveCount(0);
  }
  await page.screenshot({
    animations: 'disabled',
    path: path.join(
      settings.screenshotDirectory,
      `${language}-${settings.screenshotWidth}-x${settings.screenshotFontScale}`,
      `${name}-${test.info().project.use.colorScheme}.png`,
    ),
  });
  expect.soft(await listLowContrastText(page), `Text contrast on ${name}`).toEqual([]);
}
