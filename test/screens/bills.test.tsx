import {screen} from '@testing-library/react-native';

import {addBill, readNextDueDate} from '../support/billBuilders';
import {addExpense} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {
  changeAppState,
  confirmDateTimePicker,
  findControl,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function submitNewBill(amountText, name) {
  await pressControl('Bills');
  await pressControl('Add bill');
  await typeText('Expected amount', amountText);
  await typeText('Name', name);
  await pressControl('Save bill');
}

it('pays a due bill from Today in two taps, with Undo', async () => {
  const bill = await addBill(services);
  await renderApp(services);

  await pressControl('Pay Electricity');
  await pressControl('Save payment');
  expect(await readNextDueDate(services, bill)).toBe('2027-02-23');

  await pressControl('Undo');
  expect(await findControl('Electricity, Due Saturday · $45.00')).toBeOnTheScreen();
});

it('records an autopay payment when the app returns on its due date', async () => {
  const bill = await addBill(services, {autopay: true});
  await renderApp(services);

  services.clock.setTime('2027-01-23T08:00');
  await changeAppState('active');

  expect(await readNextDueDate(services, bill)).toBe('2027-02-23');
});

it('shows a message at each invalid field of the bill form', async () => {
  await renderApp(services);

  await submitNewBill('0', ' ');

  expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('saves the kept input on Retry after a rejected write', async () => {
  await renderApp(services);
  services.database.rejectWrites();
  await submitNewBill('30', 'Internet');
  services.database.acceptAllStatements();

  await pressControl('Retry');

  expect(await findControl('Internet, $30.00, Due today')).toBeOnTheScreen();
});

it('links past expenses at the same merchant to a new bill', async () => {
  const expense = await addExpense(services, {
    merchant: 'internet',
    amount: '29',
    localDate: '2026-12-20',
  });
  await renderApp(services);

  await submitNewBill('30', 'Internet');
  await pressControl('Save and link 1 payment');

  expect(await services.repository.expenses.getById(expense.id)).toMatchObject({
    billDueDate: '2026-12-21',
  });
});

it('shows the occurrence that follows from the date of a linked expense', async () => {
  await addBill(services);
  await renderApp(services);
  await pressControl('Add expense');
  await pressControl('Linked bill, Optional');
  await pressControl('Electricity');

  await pressControl('Date, Today');
  await confirmDateTimePicker(services, '2026-12-27T12:00');

  expect(await findControl('For the due date, Dec 23, 2026')).toBeOnTheScreen();
});

it('returns to the list after a bill is deleted', async () => {
  await addBill(services);
  await renderApp(services);
  await pressControl('Bills');
  await pressControl(/^Electricity,/);
  await pressControl('Edit bill');

  await pressControl('Delete bill');
  await pressControl('Delete');

  expect(await screen.findByText('Add your first bill')).toBeOnTheScreen();
});
