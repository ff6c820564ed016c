import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { TEXTS } from './app-actions';
import { settings } from './settings';

/** The language of both the browser and the profiles in a screenshot run. */
export const language = settings.screenshotLanguage;
export const texts = TEXTS[language];

/** Writes screenshots/<language>-<width>/<name>-<light|dark>.png once nothing is loading. */
export async function saveScreenshot(page: Page, name: string, { isLoading = false } = {}) {
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: texts.common.loading })).toHaveCount(0);
  }
  await page.screenshot({
    animations: 'disabled',
    path: path.join(
      settings.screenshotDirectory,
      `${language}-${settings.screenshotWidth}`,
      `${name}-${test.info().project.use.colorScheme}.png`,
    ),
  });
}
