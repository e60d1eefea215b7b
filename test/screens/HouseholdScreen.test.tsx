import {screen} from '@testing-library/react-native';

import {addExpense} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {buildSummaryText, saveSelection} from '../support/householdBuilders';
import {openDrawerDestination, pressControl, renderApp, typeText} from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await addExpense(services, {categoryId: 'groceries', amount: '300.00'});
});

async function openHousehold() {
  await renderApp(services);
  await openDrawerDestination('Household');
}

async function pickSummary(overrides) {
  services.fileTransfer.setPickedFile('summary.json', buildSummaryText(overrides));
  await pressControl('Open a summary');
}

it('shares exactly the text that the preview shows', async () => {
  await openHousehold();
  await pressControl('Share summary');
  await typeText('Your name in the file', 'Housemate');
  await pressControl('Groceries, $300.00 in January');
  await pressControl('Continue');
  await pressControl('See the file itself');
  const previewText = screen.getByText(/"amount": "300.00"/).props.children;
  await pressControl('Close');

  await pressControl('Share this file');

  await screen.findByText('Your side is ready');
  expect(services.fileTransfer.exportedFiles[0].bytes.toString()).toBe(previewText);
});

it('shows who would pay to even out the month', async () => {
  await saveSelection(services);
  await openHousehold();

  await pickSummary();

  expect(await screen.findByText('Partner would pay you')).toBeOnTheScreen();
  expect(screen.getByText('An even split is $200.00 each.')).toBeOnTheScreen();
});

it('switches to the month of the opened summary', async () => {
  await openHousehold();

  await pickSummary({month: '2026-11'});

  expect(await screen.findByText('Together in November')).toBeOnTheScreen();
});

it('says that an older file changed nothing', async () => {
  await openHousehold();
  await pickSummary();
  await screen.findByText('Together in January');

  await pickSummary({createdAt: '2027-01-01T10:00:00.000Z'});

  expect(await screen.findByText(/already have a newer summary from Partner/)).toBeOnTheScreen();
});

it('names the currency that has no rate', async () => {
  await openHousehold();

  await pickSummary({currency: 'XTS', usdRate: null});

  expect(await screen.findByText(/no exchange rate for XTS/)).toBeOnTheScreen();
});

it('restores a removed summary with Undo', async () => {
  await openHousehold();
  await pickSummary();
  await pressControl('Partner, $100.00');
  await pressControl('Remove summary');
  await screen.findByText('See January together');

  await pressControl('Undo');

  expect(await screen.findByText('Together in January')).toBeOnTheScreen();
});
