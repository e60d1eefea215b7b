import {screen} from '@testing-library/react-native';

import {addExpenses} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {pressControl, renderApp, typeText} from '../support/renderApp';

beforeEach(async () => {
  const services = await createTestServices();
  await addExpenses(services, [
    {merchant: 'Corner Café', categoryId: 'coffee', localDate: '2026-11-02'},
    {merchant: 'Metro', categoryId: 'transport'},
  ]);
  await renderApp(services);
  await pressControl('Journal');
  await pressControl('Search');
});

it('lists only the expenses that match the search text', async () => {
  await typeText('Merchant, note or journal', 'cafe');

  expect(await screen.findByText('Corner Café')).toBeOnTheScreen();
  expect(screen.queryByText('Metro')).toBeNull();
});

it('lists only the expenses in the selected category', async () => {
  await pressControl('Filters');
  await pressControl('Transport');
  await pressControl('Show expenses');

  expect(await screen.findByText('Metro')).toBeOnTheScreen();
  expect(screen.queryByText('Corner Café')).toBeNull();
});
