import {screen} from '@testing-library/react-native';
import {countExpensesByLabel} from '@useCases/labels/countExpensesByLabel';

import {addExpense, TEST_DATE} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {
  findControl,
  openDrawerDestination,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {addUnconvertedExpense, reloadExpense} from '../support/settingsBuilders';

async function addExpenseWithNewSource(sourceName) {
  await pressControl('New expense');
  await typeText('Amount', '12');
  await pressControl(/^Pay with/);
  await pressControl('New way to pay');
  await typeText('Name', sourceName);
  await pressControl('Save');
  await pressControl('Save expense');
}

async function runCleanup() {
  await openDrawerDestination('Data & Sync');
  await pressControl(/^Run Cleanup & Repair/);
}

it('check 3: saves a JPY expense without a rate, and Data & Sync lists the missing rate', async () => {
  const services = await createTestServices();
  await renderApp(services);
  await openDrawerDestination('Data & Sync');
  await pressControl('Exchange rates');
  await typeText('Search currencies', 'jpy');
  await pressControl(/^Japanese Yen/i);
  await pressControl('Remove rate');
  await pressControl('Remove');
  await pressControl('Back');
  await pressControl('Back');

  await pressControl('New expense');
  await pressControl('Currency, USD');
  await pressControl(/^Japanese Yen/i);
  await typeText('Amount', '1500');
  await pressControl('Save expense');
  await openDrawerDestination('Data & Sync');

  expect(await screen.findByText('No exchange rate for JPY')).toBeOnTheScreen();
  expect(await services.repository.expenses.listByDate(TEST_DATE)).toMatchObject([
    {amount: '1500', currency: 'JPY', homeAmount: null},
  ]);
});

it('check 10: merges "Visa" and "visa " into one source that every expense points to', async () => {
  const services = await createTestServices();
  await renderApp(services);
  await addExpenseWithNewSource('Visa');
  await addExpenseWithNewSource('visa ');

  await runCleanup();
  await pressControl('Fix, “Visa” appears 2 times');

  const sources = await services.repository.payWithSources.listAll();
  expect(sources).toMatchObject([{name: 'Visa'}]);
  expect(await countExpensesByLabel(services, 'payWithId')).toEqual({[sources[0].id]: 2});
});

it('converts the expense with the rate typed after Fix', async () => {
  const services = await createTestServices();
  const expense = await addUnconvertedExpense(services);
  await renderApp(services);
  await openDrawerDestination('Data & Sync');

  await pressControl('Fix, No exchange rate for JPY');
  await typeText('JPY for 1 USD', '187,5');
  await pressControl('Save rate');

  expect(screen.queryByText('No exchange rate for JPY')).toBeNull();
  expect(await reloadExpense(services, expense)).toMatchObject({homeAmount: '8.00'});
});

it('offers Fix again after the user stops ignoring an issue', async () => {
  const services = await createTestServices();
  await addExpense(services);
  await renderApp(services);
  await runCleanup();
  await pressControl('Ignore, Changes to back up');

  await pressControl('Stop ignoring, Changes to back up');

  expect(await findControl('Fix, Changes to back up')).toBeOnTheScreen();
});
