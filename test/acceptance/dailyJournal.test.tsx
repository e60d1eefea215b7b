import {screen} from '@testing-library/react-native';

import {setCachedRate, TEST_DATE} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {findControl, pressControl, renderApp, typeText} from '../support/renderApp';

it('check 2: stores 9.00 EUR as 10.00 USD at a cached rate of 0.9', async () => {
  const services = await createTestServices();
  await setCachedRate(services, 'EUR', '0.9');
  await renderApp(services);

  await pressControl('Add expense');
  await typeText('Amount', '9.00');
  await pressControl('Currency, USD');
  await pressControl('Euro');
  await pressControl('Save expense');

  expect(await findControl(/€9\.00, ≈ \$10\.00/)).toBeOnTheScreen();
  expect(await services.repository.expenses.listByDate(TEST_DATE)).toMatchObject([
    {amount: '9.00', currency: 'EUR', homeAmount: '10.00'},
  ]);
});

it("check 4: shows an expense with the day's mood on that day's journal entry", async () => {
  await renderApp(await createTestServices());

  await pressControl('Set mood');
  await pressControl('Stressed');
  await pressControl('Save mood');
  await pressControl('Add expense');
  await typeText('Amount', '31');
  await typeText('Merchant', 'Noodle Bar');
  await pressControl('Save expense');
  await pressControl('Journal');
  await pressControl(/^Today, Stressed · 1 expense/);

  expect(screen.getByText('Linked spending')).toBeOnTheScreen();
  expect(await findControl(/^Noodle Bar, \$31\.00, Stressed/)).toBeOnTheScreen();
});
