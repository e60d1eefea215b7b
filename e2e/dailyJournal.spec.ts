import {expect} from '@playwright/test';

import {test} from './support/fixtures';

test("keeps a newcomer's linked mood, expense and journal text across a restart", async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.pressControl('Get started');
  await app.pressControl('Continue');
  await app.pressControl('Light');
  await app.pressControl('Continue');
  await app.pressControl('Not now');
  await app.pressControl('Set mood');
  await app.pressControl('Stressed');
  await app.pressControl('Save mood');
  await app.pressControl('New expense');
  await app.typeText('Amount', '31');
  await app.typeText('Merchant', 'Noodle Bar');
  await app.pressControl('Save expense');
  await app.pressControl('Write journal');
  await app.typeText('Journal text', 'Deadline moved up again.');
  await app.expectText(/^Saved$/);

  await page.reload();
  await app.pressControl('Journal');
  await app.pressControl(/^Today, Stressed · 1 expense/);

  await expect(page.getByLabel('Journal text')).toHaveValue('Deadline moved up again.');
  await expect(app.getControl(/^Noodle Bar, \$31\.00, Stressed/)).toBeVisible();
});

test('focuses the amount when the expense form opens', async ({app, page}) => {
  await app.openApp({scenario: 'empty'});

  await app.pressControl('New expense');

  await expect(page.getByRole('textbox', {name: 'Amount'})).toBeFocused();
});
