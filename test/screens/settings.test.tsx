import {screen} from '@testing-library/react-native';

import {addBill} from '../support/billBuilders';
import {addExpense, setCachedRate} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {
  findControl,
  openDrawerDestination,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {reloadExpense} from '../support/settingsBuilders';

async function renderSettings(services) {
  await renderApp(services);
  await openDrawerDestination('Settings');
}

it('reconverts the expenses only after the confirmation', async () => {
  const services = await createTestServices();
  await setCachedRate(services, 'EUR', '0.9');
  const expense = await addExpense(services);
  await renderSettings(services);
  await pressControl('Change home currency');
  await pressControl('Euro');
  await pressControl('Use EUR');
  expect(await reloadExpense(services, expense)).toMatchObject({homeAmount: '10.00'});

  await pressControl('Convert totals');

  expect(await screen.findByText('Totals are now in EUR')).toBeOnTheScreen();
  expect(await reloadExpense(services, expense)).toMatchObject({homeAmount: '9.00'});
});

it('keeps a built-in category translatable when it is saved under its Spanish name', async () => {
  const services = await createTestServices();
  await renderSettings(services);
  await pressControl(/^Language/);
  await pressControl('Español');
  await pressControl('Categorías');
  await pressControl(/^Comidas/);

  await pressControl('Azul');
  await pressControl('Guardar categoría');

  expect(await services.repository.categories.getById('dining')).toMatchObject({
    name: 'Dining',
    color: 'blue',
  });
});

it('rejects a kind that repeats an existing name', async () => {
  await renderSettings(await createTestServices());
  await pressControl('Kinds of spending');
  await pressControl('New kind');

  await typeText('Name', ' treat');
  await pressControl('Save');

  expect(screen.getByText('You already have one with this name.')).toBeOnTheScreen();
});

it('saves the typed category on Retry after a rejected write', async () => {
  const services = await createTestServices();
  await renderSettings(services);
  await pressControl('Categories');
  await pressControl('New category');
  await typeText('Name', 'Pets');
  services.database.rejectWrites();
  await pressControl('Save category');
  services.database.acceptAllStatements();

  await pressControl('Retry');

  expect(await findControl('Pets, No expenses yet')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  it('is disabled until the confirmation word is typed', async () => {
    await renderSettings(await createTestServices());
    await pressControl('Delete all data');

    await typeText('Type DELETE to confirm', 'DEL');

    expect(await findControl('Delete everything')).toBeDisabled();
  });

  it('returns to onboarding with no pending reminder', async () => {
    const services = await createTestServices({settings: {dailyReminderTime: '21:00'}});
    await addBill(services);
    await renderSettings(services);
    expect(services.reminderScheduler.pendingReminders).not.toEqual([]);
    await pressControl('Delete all data');

    await typeText('Type DELETE to confirm', 'delete');
    await pressControl('Delete everything');

    expect(await findControl('Get started')).toBeOnTheScreen();
    expect(services.reminderScheduler.pendingReminders).toEqual([]);
  });
});
