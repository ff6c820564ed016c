import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { settings } from './e2e/support/settings';

const SMALL_PHONE = { width: 320, height: 640 };
const PHONE = { width: 390, height: 844 };
const TABLET_HEIGHT = 1180;

function getViewport(width: number): { width: number; height: number } {
  if (width <= SMALL_PHONE.width) return { ...SMALL_PHONE, width };
  return { width, height: width < 600 ? PHONE.height : TABLET_HEIGHT };
}

const previewDirectory = path.join(settings.outputDirectory, 'preview');
const exportCommand = `npm run export:preview -- --output-dir "${previewDirectory}"`;
const serveCommand = `sirv "${previewDirectory}" --port ${settings.previewPort} --dev --quiet`;

export default defineConfig({
  outputDir: path.join(settings.outputDirectory, 'artifacts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: settings.previewUrl,
    viewport: PHONE,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: settings.previewUrl,
          localStorage: [
            { name: 'chalkstep.dev.apiUrl', value: settings.serverUrl },
            { name: 'chalkstep.dev.fontScale', value: String(settings.screenshotFontScale) },
          ],
        },
      ],
    },
    launchOptions: {
      executablePath: settings.chromiumPath,
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    {
      name: 'screenshots-light-and-dark',
      testDir: 'e2e/screenshots',
      timeout: 480_000,
      use: {
        locale: `${settings.screenshotLanguage}-US`,
        viewport: getViewport(settings.screenshotWidth),
        deviceScaleFactor: settings.screenshotPixelRatio,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
  webServer: [
    {
      name: 'server',
      command: 'npm run dev --prefix server -- --fresh',
      url: `${settings.serverUrl}/health`,
      timeout: 180_000,
      env: {
        PORT: String(settings.serverPort),
        PUBLIC_URL: settings.serverUrl,
        DATABASE_URL: settings.databaseUrl,
        DATA_DIRECTORY: path.join(settings.outputDirectory, 'server-data'),
      },
    },
    {
      name: 'preview',
      command: settings.skipsExport ? serveCommand : `${exportCommand} && ${serveCommand}`,
      url: settings.previewUrl,
      timeout: 900_000,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
});
