import {screen, waitFor} from '@testing-library/react-native';

import {addExpense} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {
  buildDaylioFile,
  buildStatement,
  importText,
  listStoredExpenses,
} from '../support/csvBuilders';
import {
  findControl,
  openDrawerDestination,
  pressAndroidBack,
  pressControl,
  renderApp,
} from '../support/renderApp';

const STATEMENT = buildStatement('2027-01-13,Museo,€9.00');

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openDataRow(label) {
  await renderApp(services);
  await openDrawerDestination('Data & Sync');
  await pressControl(label);
}

/** File access takes real event loop turns, so the default fake timeout is too short. */
function waitForFileOperation() {
  return waitFor(() => expect(screen.queryByText(/^(Reading|Preparing) your file/)).toBeNull(), {
    timeout: 20_000,
  });
}

async function pickText(text) {
  services.fileTransfer.setPickedFile('history.csv', text);
  await openDataRow(/^Import from CSV/);
  await pressControl('Choose a CSV file');
  await waitForFileOperation();
}

it('imports with the date order that the user answers', async () => {
  await pickText(buildStatement('03/04/2026,Metro,2.90'));

  expect(await findControl('Continue')).toBeDisabled();
  await pressControl('Day first, April 3');
  await pressControl('Continue');
  await pressControl('Import 1 expense');

  expect(await listStoredExpenses(services)).toMatchObject([
    {localDate: '2026-04-03', currency: 'USD'},
  ]);
});

it('imports columns that the user maps', async () => {
  await pickText('Quando,Dove,Quanto\n2026-12-30,Mercato,€42.80');

  await pressControl('Date, Choose');
  await pressControl(/^Quando/);
  await pressControl('Amount, Choose');
  await pressControl(/^Quanto/);
  await pressControl('Continue');
  await pressControl('Import 1 expense');

  expect(await listStoredExpenses(services)).toMatchObject([
    {localDate: '2026-12-30', amount: '42.80'},
  ]);
});

it('keeps an included duplicate through a rejected write and Retry', async () => {
  await addExpense(services, {localDate: '2027-01-13', amount: '9.00', currency: 'EUR'});
  await pickText(STATEMENT);
  await pressControl('Include all');
  services.database.rejectWrites();

  await pressControl('Import 1 expense');
  services.database.acceptAllStatements();
  await pressControl('Retry');

  expect(screen.getByText('You added 1 expense')).toBeOnTheScreen();
});

it('imports a custom Daylio mood once the user maps it', async () => {
  await pickText(buildDaylioFile('2027-01-13,20:00,frazzled'));

  expect(await findControl('Match 1 more mood')).toBeDisabled();
  await pressControl('Frazzled, Choose');
  await pressControl('Stressed');
  await pressControl('Import 1 mood');

  expect(await services.repository.moodEntries.listByDate('2027-01-13')).toMatchObject([
    {mood: 'stressed'},
  ]);
});

it('returns from the preview to the first step on Android back', async () => {
  await pickText(STATEMENT);
  await findControl('Import 1 expense');

  await pressAndroidBack();

  expect(await findControl('Choose a CSV file')).toBeOnTheScreen();
});

it('names the line of an unclosed quotation mark', async () => {
  await pickText(buildStatement('2027-01-13,Metro,2.90', '2027-01-14,"Deli,8.00'));

  expect(await screen.findByText(/quotation mark on line 3/)).toBeOnTheScreen();
});

it('undoes a past import after a confirmation', async () => {
  await importText(services, STATEMENT);
  await openDataRow(/^Import from CSV/);

  await pressControl('Undo history.csv');
  await pressControl('Undo import');

  expect(await listStoredExpenses(services)).toEqual([]);
});

it('exports the expenses of the chosen period', async () => {
  await importText(services, buildStatement('2026-12-30,Deli,8.00', '2027-01-13,Metro,2.90'));
  await openDataRow(/^Export to CSV/);

  await pressControl('Last month');
  await pressControl('Save to a file');
  await waitForFileOperation();

  expect(services.fileTransfer.exportedFiles[0].bytes.toString().match(/Deli|Metro/g)).toEqual([
    'Deli',
  ]);
});
