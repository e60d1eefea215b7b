import {existsSync} from 'node:fs';
import path from 'node:path';

import {defineConfig} from '@playwright/test';

const PORT = 8123;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** `PREVIEW_URL` selects a preview that is already running. */
const baseURL = process.env.PREVIEW_URL ?? `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  // The first tests wait for the bundle to be built.
  timeout: 360_000,
  retries: process.env.CI ? 1 : 0,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 40_000,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Phones do not hint fonts, and hinting changes the width of text.
      args: ['--font-render-hinting=none'],
    },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {command: `npm run dev -- --port ${PORT}`, url: baseURL, timeout: 120_000},
});
