import {renderReceiptImage} from '../../test/support/receiptImage';
import type {AppDriver} from '../support/fixtures';
import {
  defineStateGroup,
  EMPTY_SCENARIO,
  SAMPLE_SCENARIO,
  type ScreenState,
} from '../support/screenStates';

const MARKET_ROWS = [
  ['GREEN MARKET'],
  ['14 Orchard Lane'],
  ['Sourdough', '5.20'],
  ['Tomatoes', '4.80'],
  ['Olive oil', '14.50'],
  ['TOTAL', '24.50'],
  ['CASH', '30.00'],
  ['CHANGE', '5.50'],
  [],
  ['01/02/26'],
];
const BILL_ROWS = [
  ['NORTHERN ENERGY'],
  ['Electricity'],
  ['2027-01-20'],
  [],
  ['Usage 310 kWh', '79.20'],
  ['Standing charge', '12.00'],
  ['TOTAL', '91.20'],
];
const UNDATED_ROWS = [['OLD HARBOUR BAKERY'], [], ['Catering', '999,284,560.00']];

function defineCannedParameters(rows: string[][], scenario = SAMPLE_SCENARIO) {
  const lines = rows.map(row => row.join(' ')).join('|');
  return {...scenario, camera: 'cancelled', recognizer: 'canned', lines};
}

async function pickImage({pickFile, t}: AppDriver, buffer: Buffer) {
  await pickFile(t('receipts.choosePhoto'), {name: 'receipt.jpg', mimeType: 'image/jpeg', buffer});
}

async function pickReceipt(app: AppDriver, rows = MARKET_ROWS) {
  await pickImage(app, await renderReceiptImage({rows}));
  await app.getControl(app.t('receipts.photo.view')).waitFor();
}

async function openReview(app: AppDriver, rows = MARKET_ROWS) {
  await pickReceipt(app, rows);
  await app.expectText(app.t('receipts.review.title'));
}

async function openPhotoSheet({pressControl, t}: AppDriver) {
  await pressControl(new RegExp(`^${t('receipts.photo.title')}`));
}

async function attachPhoto(app: AppDriver) {
  await openPhotoSheet(app);
  await pickReceipt(app);
}

const {defineState: defineScanState} = defineStateGroup('receipt-scan', ({pressControl, t}) =>
  pressControl(t('today.scanReceipt')),
);
const {defineState: defineFormState} = defineStateGroup('receipt-form', ({pressControl, t}) =>
  pressControl(t('navigation.newExpense')),
);
const DEFAULT_PARAMETERS = defineCannedParameters(MARKET_ROWS, EMPTY_SCENARIO);

export const SCREEN_STATES: ScreenState[] = [
  defineScanState('start', DEFAULT_PARAMETERS),
  defineScanState('denied', {...EMPTY_SCENARIO, camera: 'denied'}),
  defineScanState('no-camera', {...EMPTY_SCENARIO, camera: 'unavailable'}),
  defineScanState('reading', {...DEFAULT_PARAMETERS, recognizer: 'slow'}, pickReceipt),
  defineScanState('unreadable', {...DEFAULT_PARAMETERS, recognizer: 'error'}, pickReceipt),
  defineScanState('corrupt', DEFAULT_PARAMETERS, app => pickImage(app, Buffer.from('corrupt'))),
  defineScanState('review', defineCannedParameters(MARKET_ROWS), openReview),
  defineScanState('review-bill', defineCannedParameters(BILL_ROWS), app =>
    openReview(app, BILL_ROWS),
  ),
  defineScanState('review-undated', defineCannedParameters(UNDATED_ROWS, EMPTY_SCENARIO), app =>
    openReview(app, UNDATED_ROWS),
  ),
  defineScanState('viewer', DEFAULT_PARAMETERS, async app => {
    await openReview(app);
    await app.pressControl(app.t('receipts.photo.view'));
  }),
  defineFormState('thumbnail', EMPTY_SCENARIO, attachPhoto),
  defineFormState('photo-sheet', EMPTY_SCENARIO, async app => {
    await attachPhoto(app);
    await app.pressControl(app.t('receipts.photo.change'));
  }),
  defineFormState('photo-sheet-denied', {...EMPTY_SCENARIO, camera: 'denied'}, async app => {
    await openPhotoSheet(app);
    await app.pressControl(app.t('receipts.takePhoto'));
  }),
  defineFormState('replace-dialog', DEFAULT_PARAMETERS, async app => {
    await app.typeText(app.t('expenses.amount'), '12');
    await app.pressControl(app.t('receipts.scan'));
    await openReview(app);
    await app.pressControl(app.t('receipts.review.confirm'));
  }),
];
