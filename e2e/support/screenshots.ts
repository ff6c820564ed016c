import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { THEME_COLORS } from '@/lib/theme';

import { TEXTS } from './app-actions';
import { listLayoutFaults } from './layout-faults';
import { emulateSafeArea } from './safe-area';
import { settings } from './settings';

/** The language of both the browser and the profiles in a screenshot run. */
export const language = settings.screenshotLanguage;
export const texts = TEXTS[language];

/** Content that ends less far below the fold than this, in points, gets no second picture. */
const MIN_HIDDEN_HEIGHT = 80;

/** Colours do not depend on the language or the text size, and axe is the slowest check. */
const MEASURES_CONTRAST = language === 'en' && settings.screenshotFontScale === 1;

async function listLowContrastText(page: Page) {
  // Legacy mode analyzes in the page itself instead of opening a second one.
  const axe = new AxeBuilder({ page }).setLegacyMode().withRules('color-contrast');
  const { violations } = await axe.analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map((node) => `low contrast: ${node.html} ${node.failureSummary}`),
  );
}

/** The dark theme's foreground colour, which the light theme never uses. */
const DARK_FOREGROUND = THEME_COLORS.dark.foreground;
/** The light theme's muted colour, which the dark theme never uses. */
const LIGHT_MUTED = THEME_COLORS.light.muted;

/** Runs in the page. Returns whether any element has the text colour `color`. */
function hasTextColor(color: string): boolean {
  const { style } = document.createElement('span');
  style.color = color;
  return Array.from(document.body.querySelectorAll('*')).some(
    (element) => getComputedStyle(element).color === style.color,
  );
}

/** Chromium drops the media query's change event if a render reads it first, so this retries. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const isDark = colorScheme === 'dark';
  await expect(async () => {
    await page.emulateMedia({ colorScheme });
    try {
      await expect
        .poll(() => page.evaluate(hasTextColor, DARK_FOREGROUND), { timeout: 2000 })
        .toBe(isDark);
      // A view that mounts after a dropped event is dark while the older views are still light.
      if (isDark) expect(await page.evaluate(hasTextColor, LIGHT_MUTED)).toBe(false);
    } catch (error) {
      await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
      throw error;
    }
  }).toPass({ timeout: 30_000 });
}

function writeImage(page: Page, name: string) {
  return page.screenshot({
    animations: 'disabled',
    path: path.join(
      settings.screenshotDirectory,
      `${language}-${settings.screenshotWidth}-x${settings.screenshotFontScale}`,
      `${name}.png`,
    ),
  });
}

/** Scrolls the top layer's views to their ends for a second picture, and then back. */
async function writeScrolledImage(page: Page, name: string) {
  const scrollViews = await page.evaluateHandle((minHiddenHeight) => {
    const layer = document.querySelector('[aria-modal], [data-testid=safety-card]') ?? document;
    const views = Array.from(layer.querySelectorAll('div'))
      .filter((view) => view.scrollHeight - view.clientHeight - view.scrollTop > minHiddenHeight)
      .filter(
        (view) =>
          getComputedStyle(view).overflowY === 'auto' && !view.closest('[aria-hidden=true]'),
      )
      .map((view) => ({ view, originalTop: view.scrollTop }));
    for (const { view } of views) view.scrollTop = view.scrollHeight;
    return views;
  }, MIN_HIDDEN_HEIGHT);

  if (await scrollViews.evaluate((views) => views.length > 0)) await writeImage(page, name);
  await scrollViews.evaluate((views) => {
    for (const { view, originalTop } of views) view.scrollTop = originalTop;
  });
}

interface ScreenshotOptions {
  isLoading?: boolean;
  /** The kind of layout fault that this screen has by design. */
  intendedFault?: 'overflowing' | 'truncated';
}

/**
 * Writes screenshots/<language>-<width>-x<font scale>/<name>-<light|dark>.png once nothing is
 * loading, and <name>-end-light.png if the screen scrolls. Fails the test if any text has a
 * layout fault or is below the WCAG AA contrast.
 */
export async function saveScreenshot(
  page: Page,
  name: string,
  { isLoading = false, intendedFault }: ScreenshotOptions = {},
) {
  await emulateSafeArea(page, settings.screenshotWidth);
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: texts.common.loading })).toHaveCount(0);
  }
  const faults = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    await writeImage(page, `${name}-${colorScheme}`);
    if (MEASURES_CONTRAST) faults.push(...(await listLowContrastText(page)));
  }
  const layoutFaults = await listLayoutFaults(page, language);
  faults.push(...layoutFaults.filter((fault) => !fault.startsWith(`${intendedFault}:`)));
  expect.soft(faults, `Text faults on ${name}`).toEqual([]);
  await writeScrolledImage(page, `${name}-end-light`);
}
