import {loadJournalDaysBySpending} from '@useCases/insights/loadJournalDaysBySpending';
import {saveJournalText} from '@useCases/journal/editJournalEntry';

import {addMood, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {addDays, STRESSED_DAY} from '../../support/insightBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('pairs journal days with their mood and spending, in order of spending', async () => {
  await addDays(services, '2027-01-01', [STRESSED_DAY, {mood: 'calm', total: '20'}]);
  await addMood(services, 'happy', '2027-01-03');
  await saveJournalText(services, {date: '2027-01-01', text: 'Deadline.'});
  await saveJournalText(services, {date: '2027-01-03', text: 'A walk.'});

  const days = await loadJournalDaysBySpending(services, {
    period: 'all',
    today: TEST_DATE,
    selection: 'lowest',
  });

  expect(days).toMatchObject([
    {excerpt: 'A walk.', mood: 'happy', total: '0', expenseCount: 0},
    {excerpt: 'Deadline.', mood: 'stressed', total: '2480', expenseCount: 1},
  ]);
});
