import {expect} from '@playwright/test';

import {test} from './support/fixtures';
import {SAMPLE_SCENARIO} from './support/screenStates';

test('follows a clear pattern from Insights to its expenses', async ({app}) => {
  await app.openApp(SAMPLE_SCENARIO);

  await app.pressControl('Insights');
  await app.pressControl(/^Stressed days often cost more/);
  await app.expectText('Clear pattern');
  await app.pressControl(/^Stressed days, /);

  await app.expectText(/a day, with bills left out/);
  await app.expectText('Noodle Bar');
});

test('opens the expenses of a donut slice after scrolling', async ({app, page}) => {
  await app.openApp(SAMPLE_SCENARIO);
  await app.pressControl('Insights');
  const donut = page.getByRole('figure');

  await donut.evaluate(element => element.scrollIntoView({block: 'center'}));
  await donut.click({position: {x: 122, y: 66}});

  await expect(page.getByRole('heading', {name: 'Housing'})).toBeVisible();
});

test('clears the unread badge when every card is marked as read', async ({app}) => {
  await app.openApp(SAMPLE_SCENARIO);

  await app.pressControl(/^Insight Inbox, \d+ new/);
  await app.pressControl('Mark all as read');
  await app.pressControl('Back');

  await expect(app.getControl('Insight Inbox')).toBeVisible();
});
