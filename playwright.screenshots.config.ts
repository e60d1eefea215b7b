import {defineConfig} from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots.capture.ts',
  use: {...baseConfig.use, deviceScaleFactor: 2},
  projects: [
    {name: 'default'},
    {name: 'small', use: {viewport: {width: 320, height: 568}, locale: 'es-ES'}},
  ],
});
