import {fireEvent, screen} from '@testing-library/react-native';

import {addBill} from '../support/billBuilders';
import {addExpense, addExpenses, TEST_DATE} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {
  advanceTime,
  confirmDateTimePicker,
  findControl,
  pressAndroidBack,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openFormWithAmount(amountText) {
  await renderApp(services);
  await pressControl('New expense');
  await typeText('Amount', amountText);
}

function listStoredExpenses(date = TEST_DATE) {
  return services.repository.expenses.listByDate(date);
}

it.each([
  ['0', 'Enter an amount above zero.'],
  ['-3', 'Enter an amount above zero.'],
  ['1000000001', 'The largest amount is 1,000,000,000.'],
  ['lunch', 'Use numbers only, like 12.50.'],
])('shows a message at the field for the amount %s', async (amountText, expectedMessage) => {
  await openFormWithAmount(amountText);

  await pressControl('Save expense');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the input after a rejected write and saves it on Retry', async () => {
  await openFormWithAmount('14,99');
  services.database.rejectWrites();
  await pressControl('Save expense');
  services.database.acceptAllStatements();

  await pressControl('Retry');

  expect(await listStoredExpenses()).toMatchObject([{amount: '14.99'}]);
});

it('writes one row for a double tap on Save', async () => {
  await openFormWithAmount('5');
  const saveButton = await findControl('Save expense');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(await listStoredExpenses()).toHaveLength(1);
});

it('asks before Android back discards the input', async () => {
  await openFormWithAmount('5');

  await pressAndroidBack();
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
});

it('closes only the open sheet on Android back', async () => {
  await openFormWithAmount('');
  await pressControl('Kind, Optional');

  await pressAndroidBack();

  expect(screen.queryByText('Impulse')).toBeNull();
  expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
});

it('saves on the picked date', async () => {
  await openFormWithAmount('5');
  await pressControl('Date, Today');
  await confirmDateTimePicker(services, '2027-01-19T00:00');

  await pressControl('Save expense');

  expect(await listStoredExpenses('2027-01-19')).toHaveLength(1);
});

it('applies a suggestion only after a tap', async () => {
  await addExpenses(services, Array(3).fill({merchant: 'Trattoria', kindId: 'treat'}));
  await openFormWithAmount('5');
  await typeText('Merchant', 'trattoria');
  expect(await findControl('Kind, Optional')).toBeOnTheScreen();

  await pressControl('Use Treat');

  expect(await findControl('Kind, Treat')).toBeOnTheScreen();
});

it('offers to link the bill that the merchant names', async () => {
  await addBill(services);
  await openFormWithAmount('45');
  await typeText('Merchant', 'electricity');

  await pressControl('Link to the bill Electricity');

  expect(await findControl('Linked bill, Electricity')).toBeOnTheScreen();
});

it('says when the linked occurrence already has a payment', async () => {
  await addBill(services, {autopay: true, nextDueDate: '2027-01-19'});
  await openFormWithAmount('45');
  await typeText('Merchant', 'Electricity');

  await pressControl('Link to the bill Electricity');

  expect(await screen.findByText(/already has a payment for Jan 19/)).toBeOnTheScreen();
});

it('selects a pay-with source that is created in the form', async () => {
  await openFormWithAmount('5');
  await pressControl('Pay with, Optional');
  await pressControl('New way to pay');
  await typeText('Name', 'Visa');

  await pressControl('Save');

  expect(await findControl('Pay with, Visa')).toBeOnTheScreen();
});

it('repeats a frequent purchase in two taps', async () => {
  await addExpenses(
    services,
    Array(2).fill({
      merchant: 'Metro',
      amount: '2.90',
      categoryId: 'transport',
      localDate: '2027-01-20',
    }),
  );
  await renderApp(services);

  await pressControl('Repeat Metro, $2.90');
  await pressControl('Save expense');

  expect(await listStoredExpenses()).toMatchObject([
    {merchant: 'Metro', amount: '2.90', categoryId: 'transport'},
  ]);
});

it('shows the edited amount when an expense is opened again', async () => {
  await addExpense(services, {merchant: 'Metro'});
  await renderApp(services);
  await pressControl(/^Metro/);
  await typeText('Amount', '7');
  await pressControl('Save expense');

  await pressControl(/^Metro/);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7.00');
});

it('restores a deleted expense on Undo', async () => {
  await addExpense(services, {merchant: 'Metro'});
  await renderApp(services);
  await pressControl(/^Metro/);
  await pressControl('Delete expense');
  await pressControl('Delete');
  expect(await screen.findByText('Nothing logged today')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(await findControl(/^Metro, \$10\.00/)).toBeOnTheScreen();
});
