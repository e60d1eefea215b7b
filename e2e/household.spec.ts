import {readFileSync} from 'node:fs';

import {expect} from '@playwright/test';

import {test} from './support/fixtures';
import {EMPTY_SCENARIO} from './support/screenStates';

test("shares a summary, opens a partner's and shows who would pay", async ({app, page}) => {
  await app.openApp(EMPTY_SCENARIO);
  await app.pressControl('Add expense');
  await app.typeText('Amount', '50');
  await app.pressControl('Groceries');
  await app.pressControl('Save expense');

  await app.openDrawerDestination('Household');
  await app.pressControl('Share summary');
  await app.typeText('Your name in the file', 'Housemate');
  await app.pressControl('Groceries, $50.00 in January');
  await app.pressControl('Continue');
  const download = page.waitForEvent('download');
  await app.pressControl('Share this file');
  expect((await download).suggestedFilename()).toBe('spentiment-summary-2027-01-housemate.json');

  await app.pickFile('Open a summary', {
    name: 'summary.json',
    mimeType: 'application/json',
    buffer: readFileSync('test/fixtures/household-summary-v1.json'),
  });
  await app.expectText('$300.00');
  await app.expectText('You would pay Partner');
  await app.expectText('$100.00');
});
