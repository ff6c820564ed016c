import type { CDPSession, Page } from '@playwright/test';

/** The status bar and home indicator of a small phone, a notched phone and a tablet, in points. */
function getInsets(width: number) {
  if (width <= 320) return { top: 20, bottom: 0 };
  return width < 600 ? { top: 47, bottom: 34 } : { top: 24, bottom: 20 };
}

const sessionsByPage = new WeakMap<Page, CDPSession>();

/** Gives `page` the safe-area insets of a device that is `width` points wide. */
export async function emulateSafeArea(page: Page, width: number) {
  if (sessionsByPage.has(page)) return;
  const session = await page.context().newCDPSession(page);
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: getInsets(width) });
  // react-native-safe-area-context reads the insets when a CSS transition ends.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation instanceof CSSTransition)
        .map((transition) => transition.finished),
    ),
  );
}

/** While the emulation's session is attached, a reload resets `navigator.onLine` to true. */
export async function stopSafeAreaEmulation(page: Page) {
  await sessionsByPage.get(page)?.detach();
  sessionsByPage.delete(page);
}
