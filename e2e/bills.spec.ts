import {expect} from '@playwright/test';

import {test} from './support/fixtures';
import {EMPTY_SCENARIO} from './support/screenStates';

test('adds a bill, pays it from Today and finds the payment in its history', async ({app}) => {
  await app.openApp(EMPTY_SCENARIO);
  await app.pressControl('Bills');
  await app.pressControl('Add bill');
  await app.typeText('Expected amount', '30');
  await app.typeText('Name', 'Internet');
  await app.pressControl('Save bill');

  await app.pressControl('Today');
  await app.pressControl('Pay Internet');
  await app.typeText('Amount paid', '32.50');
  await app.pressControl('Save payment');

  await app.pressControl('Bills');
  await app.pressControl(/^Internet, \$30\.00, Due/);
  await expect(app.getControl(/\$32\.50, On the due date$/)).toBeVisible();
});
