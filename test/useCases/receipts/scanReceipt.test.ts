import {toExpensePrefill} from '@domain/receipts/receiptReview';
import {scanReceipt} from '@useCases/receipts/scanReceipt';

import {addBill, readNextDueDate} from '../../support/billBuilders';
import {addExpense} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {addPhoto, MARKET_LINES, setRecognizedLines} from '../../support/receiptBuilders';

const BILL_LINES = ['NORTHERN ENERGY LTD', 'Electricity', '2027-01-20', 'TOTAL 48.10'];

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function scanLines(lines) {
  setRecognizedLines(services, lines);
  const {signal} = new AbortController();
  return scanReceipt(services, {receipt: await addPhoto(services), defaultCurrency: 'USD', signal});
}

it('records the text and the parsed fields on the receipt', async () => {
  const {receipt} = await scanLines(MARKET_LINES);

  expect(receipt).toMatchObject({
    rawText: 'GREEN MARKET\n14 Orchard Lane\n2027-01-20\nTOTAL 24.50',
    parsedMerchant: 'GREEN MARKET',
    parsedAmount: '24.50',
    parsedDate: '2027-01-20',
  });
});

it("uses the user's spelling and category of a known merchant", async () => {
  await addExpense(services, {merchant: 'GreenMarket', categoryId: 'dining'});

  expect(await scanLines(MARKET_LINES)).toMatchObject({
    merchant: {value: 'GreenMarket'},
    category: {id: 'dining', reason: 'history'},
  });
});

it('uses the currency printed beside the total', async () => {
  const {currency} = await scanLines(['LINDEN APOTHEKE', 'SUMME EUR 8,95']);

  expect(currency).toBe('EUR');
});

it('links a matching bill to its open occurrence', async () => {
  const {id} = await addBill(services, {name: 'Electricity', nextDueDate: '2027-01-23'});

  const {bill} = await scanLines(BILL_LINES);

  expect(bill).toEqual({id, name: 'Electricity', dueDate: '2027-01-23'});
});

it('links an older receipt to a past occurrence', async () => {
  await addBill(services, {name: 'Electricity', nextDueDate: '2027-03-23'});

  const {bill} = await scanLines(BILL_LINES);

  expect(bill.dueDate).toBe('2027-01-23');
});

it('advances the linked bill when the proposed expense is saved', async () => {
  const bill = await addBill(services, {name: 'Electricity', nextDueDate: '2027-01-23'});

  await addExpense(services, toExpensePrefill(await scanLines(BILL_LINES)));

  expect(await readNextDueDate(services, bill)).toBe('2027-02-23');
});

it('marks an absent date as missing', async () => {
  const {date} = await scanLines(['GREEN MARKET', 'TOTAL 24.50']);

  expect(date.status).toBe('missing');
});

it.each([
  ['no text', []],
  ['text with no total and no date', ['KEEP OFF THE GRASS']],
])('rejects %s', async (_description, lines) => {
  await expect(scanLines(lines)).rejects.toMatchObject({code: 'receiptUnreadable'});
});
