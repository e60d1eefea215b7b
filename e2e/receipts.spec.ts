import {expect} from '@playwright/test';

import {renderReceiptImage} from '../test/support/receiptImage';
import {type AppDriver, test} from './support/fixtures';
import {EMPTY_SCENARIO} from './support/screenStates';

async function createReceiptFile() {
  return {name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await renderReceiptImage()};
}

/** Pauses the page's timers, so that a busy machine does not reach the 15 s scan timeout. */
async function scanWithoutTimeout({page, pickFile, getControl}: AppDriver) {
  const {timeout} = test.info();
  await page.clock.pauseAt(timeout);
  await pickFile('Scan receipt', await createReceiptFile());
  await getControl('Retake').waitFor({timeout});
  await page.clock.resume();
}

test('reads a receipt with the real model and saves it as an expense', async ({app, page}) => {
  await page.clock.install({time: 0});
  await app.openApp(EMPTY_SCENARIO);

  await scanWithoutTimeout(app);
  await expect(page.getByLabel('Total, $24.50, Clear')).toBeVisible();
  await expect(page.getByLabel('Date, March 2, 2024')).toBeVisible();
  await app.pressControl('Use these details');
  await expect(page.getByRole('textbox', {name: 'Amount'})).toHaveValue('24.50');
  await expect(page.getByRole('textbox', {name: 'Merchant'})).toHaveValue('Corner Market');
  await app.pressControl('Save expense');

  await app.expectText('Expense saved');
  await expect(app.getControl('Open menu')).toBeVisible();
});

test('zooms a receipt photo on a double tap', async ({app, page}) => {
  await app.openApp(EMPTY_SCENARIO);
  await app.pressControl('Add expense');
  await app.pressControl('Receipt photo, Optional');
  await app.pickFile('Choose from photos', await createReceiptFile());
  await app.pressControl('View receipt photo');
  const photo = page.getByRole('img', {name: 'Receipt photo'});

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(1000);
});
