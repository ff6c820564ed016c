import { expect, type Page } from '@playwright/test';

import { stopSafeAreaEmulation } from './safe-area';
import { settings } from './settings';

export function getProfileCache(page: Page, profileId: string) {
  return page.evaluate((key) => localStorage.getItem(key), `chalkstep.cache.${profileId}`);
}

/** Waits for the throttled write that saves the path and at least one session's steps. */
export async function waitForProfileCache(page: Page, profileId: string) {
  for (const fieldName of ['masteryTarget', 'nextCursor', 'boardSvg']) {
    await expect.poll(() => getProfileCache(page, profileId)).toContain(fieldName);
  }
}

/** Restarts the app with no network. The bundle still loads, as an installed app's does. */
export async function restartOffline(page: Page) {
  await page.route(`${settings.previewUrl}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await stopSafeAreaEmulation(page);
  await page.context().setOffline(true);
  await page.reload();
}

/** Fails every API request while the device stays online. Returns a function that undoes it. */
export async function blockServer(page: Page) {
  const pattern = `${settings.serverUrl}/**`;
  await page.route(pattern, (route) => route.abort('connectionrefused'));
  return () => page.unroute(pattern);
}
