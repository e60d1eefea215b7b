import {expect} from '@playwright/test';

import {test} from './support/fixtures';
import {EMPTY_SCENARIO, SAMPLE_SCENARIO} from './support/screenStates';

test('offers a new category on the expense form', async ({app}) => {
  await app.openApp(EMPTY_SCENARIO);
  await app.openDrawerDestination('Settings');
  await app.pressControl('Categories');
  await app.pressControl('New category');
  await app.typeText('Name', 'Pets');
  await app.pressControl('Paw');
  await app.pressControl('Save category');
  await app.pressControl('Back');
  await app.pressControl('Back');

  await app.pressControl('New expense');
  await app.pressControl('All 13');

  await expect(app.getControl('Pets')).toBeVisible();
});

test('returns to onboarding after all data is deleted', async ({app}) => {
  await app.openApp(SAMPLE_SCENARIO);
  await app.openDrawerDestination('Settings');
  await app.pressControl('Delete all data');
  await app.typeText('Type DELETE to confirm', 'DELETE');
  await app.pressControl('Delete everything');

  await expect(app.getControl('Get started')).toBeVisible();
});
