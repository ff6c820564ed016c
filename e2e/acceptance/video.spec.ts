import { expect, type Page, test } from '@playwright/test';

import { enterParentPassword, getButton, getText, startAsLearner } from '../support/app-actions';
import { finishLesson, startLesson } from '../support/lesson-actions';

const VIDEO_CARD = / on YouTube$/;

async function openSummary(page: Page) {
  await startAsLearner(page);
  await startLesson(page, '2(x+3)=14');
  await finishLesson(page);
}

async function openVideo(page: Page) {
  await openSummary(page);
  await getButton(page, VIDEO_CARD).first().click();
}

test('Summary offers three videos', async ({ page }) => {
  await openSummary(page);

  await expect(getButton(page, VIDEO_CARD)).toHaveCount(3);
});

test('Summary opens while the video look-up is stalled', async ({ page }) => {
  await page.route('**/videos', () => undefined);
  await openSummary(page);

  await expect(getButton(page, 'Done')).toBeEnabled();
  await expect(getText(page, 'YouTube')).toBeHidden();
});

test('the player closes when the video ends', async ({ page }) => {
  await openVideo(page);

  await getButton(page, 'End video').click();

  await expect(page.getByTestId('video-frame')).toBeHidden();
  await expect(getText(page, 'You got there!')).toBeVisible();
});

test('the player is at least 200 by 200 on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openVideo(page);

  expect(await page.getByTestId('video-frame').boundingBox()).toMatchObject({
    width: 320,
    height: 200,
  });
});

test('a link out of the player opens only after the parent password', async ({ page, context }) => {
  const requestedUrls: string[] = [];
  // The request is answered here, and never leaves the machine.
  await context.route('https://www.youtube.com/**', (route) => {
    requestedUrls.push(route.request().url());
    return route.fulfill({ body: '' });
  });
  await openVideo(page);
  await getButton(page, 'Open link').click();
  await expect(
    getText(page, 'This link leaves Chalkstep and opens www.youtube.com.'),
  ).toBeVisible();
  expect(requestedUrls).toEqual([]);

  await enterParentPassword(page);

  await expect.poll(() => requestedUrls).toContainEqual(expect.stringContaining('/watch?v=sample'));
});
