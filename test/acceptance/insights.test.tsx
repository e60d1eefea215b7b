import {screen} from '@testing-library/react-native';

import {addExpense} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {addPaidBill} from '../support/insightBuilders';
import {findControl, pressControl, renderApp} from '../support/renderApp';

it('check 1: shows the empty states of Today and Insights after onboarding', async () => {
  await renderApp(await createTestServices({settings: {onboardingDone: false}}));

  await pressControl('Get started');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Not now');
  expect(await screen.findByText('Nothing logged today')).toBeOnTheScreen();

  await pressControl('Insights');
  expect(await screen.findByText('Log a few days to see patterns')).toBeOnTheScreen();
});

it('check 7: puts a card in the Insight Inbox for payments of 40, 42, 45 and 48', async () => {
  const services = await createTestServices();
  await addPaidBill(services, ['40', '42', '45', '48']);
  await renderApp(services);

  await pressControl(/^Insight Inbox/);

  expect(
    await findControl(
      'Electricity is rising, It went from $40.00 to $48.00 over the last 4 payments.',
    ),
  ).toBeOnTheScreen();
});

it('check 9: lists a subscription paid 10 days ago and last used 45 days ago as waste', async () => {
  const services = await createTestServices();
  await addPaidBill(services, ['39'], {
    name: 'Gym',
    type: 'subscription',
    expectedAmount: '39',
    nextDueDate: '2027-02-11',
    lastUsedAt: '2026-12-07',
  });
  await renderApp(services);

  await pressControl('Insights');

  expect(await findControl('Gym, $39.00 a month, Last used 45 days ago')).toBeOnTheScreen();
});

it('check 11: estimates 1,900 on day 3 of 30 with 90 spent and a bill of 1,000 paid', async () => {
  const services = await createTestServices({today: '2027-06-03'});
  await addExpense(services, {amount: '90', localDate: '2027-06-02'});
  await addPaidBill(services, ['1000'], {expectedAmount: '1000', nextDueDate: '2027-07-01'});
  await renderApp(services);

  await pressControl('Insights');

  expect(await findControl('Early estimate, ≈ $1,900')).toBeOnTheScreen();
});
