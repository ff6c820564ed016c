import { existsSync } from 'node:fs';
import path from 'node:path';

import { resolveLanguage } from '@/lib/languages';

const { env } = process;

const SERVER_PORT = Number(env.E2E_SERVER_PORT ?? 4100);
const PREVIEW_PORT = Number(env.E2E_PREVIEW_PORT ?? 8100);

/** The database is dropped and created again, so it is never the one that DATABASE_URL names. */
function getDatabaseUrl(): string {
  const url = new URL(env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432');
  url.pathname = env.E2E_DATABASE_NAME ?? 'chalkstep_e2e';
  return url.href;
}

function findChromium(): string {
  const candidates = (env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH.');
  return executablePath;
}

export const settings = {
  serverPort: SERVER_PORT,
  serverUrl: `http://localhost:${SERVER_PORT}`,
  previewPort: PREVIEW_PORT,
  previewUrl: `http://localhost:${PREVIEW_PORT}`,
  databaseUrl: getDatabaseUrl(),
  chromiumPath: findChromium(),
  outputDirectory: path.resolve(env.E2E_OUTPUT_DIRECTORY ?? 'test-results'),
  /** Serves the previous export, for runs in which only tests or the server changed. */
  skipsExport: env.E2E_SKIP_EXPORT === '1',
  screenshotDirectory: path.resolve(env.SCREENSHOT_DIRECTORY ?? 'screenshots'),
  screenshotLanguage: resolveLanguage([env.SCREENSHOT_LANGUAGE ?? null]),
  screenshotWidth: Number(env.SCREENSHOT_WIDTH ?? 390),
  screenshotPixelRatio: Number(env.SCREENSHOT_PIXEL_RATIO ?? 2),
  screenshotFontScale: Number(env.SCREENSHOT_FONT_SCALE ?? 1),
};
