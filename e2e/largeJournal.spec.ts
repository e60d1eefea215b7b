import {expect} from '@playwright/test';

import {test} from './support/fixtures';

const MAX_MOUNTED_ROW_COUNT = 200;

test('mounts a bounded number of rows while scrolling 100,000 expenses', async ({app, page}) => {
  await app.openApp({scenario: 'large'});
  await app.pressControl('Journal');
  await app.pressControl('Search');
  await page.mouse.move(200, 500);

  // About 550 expenses lie between today and this day.
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(page.getByText(/Jan 1$|Dec \d+, 2026/).first()).toBeVisible({timeout: 200});
  }).toPass({intervals: [0]});

  expect(await page.getByRole('button').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
