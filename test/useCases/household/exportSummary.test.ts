import {deleteBill} from '@useCases/bills/deleteBill';
import {markBillPaid} from '@useCases/bills/markBillPaid';
import {saveJournalText} from '@useCases/journal/editJournalEntry';

import {addBill} from '../../support/billBuilders';
import {addExpense, addMood, deleteCachedRate, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {exportSummaryText, saveSelection} from '../../support/householdBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function exportSummaryJson(month) {
  return JSON.parse(await exportSummaryText(services, month));
}

describe('a journal with private content', () => {
  beforeEach(async () => {
    await addMood(services, 'anxious');
    await saveJournalText(services, {date: TEST_DATE, text: 'private journal text'});
    await addExpense(services, {
      categoryId: 'groceries',
      merchant: 'private merchant',
      note: 'private note',
      receipt: {
        id: 'private-receipt',
        imageUri: 'private-photo.jpg',
        rawText: 'private receipt text',
        parsedMerchant: 'private merchant',
        parsedAmount: '10.00',
        parsedDate: TEST_DATE,
        confidence: 1,
      },
    });
    await addExpense(services, {categoryId: 'health', amount: '77.00'});
    await saveSelection(services, {categoryIds: ['groceries']});
  });

  it('exports no journal text, mood, note, merchant or photo', async () => {
    expect(await exportSummaryText(services)).not.toMatch(/private|anxious|jpg/);
  });

  it('exports the documented fields of the selected category and nothing else', async () => {
    expect(await exportSummaryJson()).toEqual({
      format: 'spentiment-household-summary',
      version: 1,
      senderId: expect.any(String),
      senderName: 'Housemate',
      month: '2027-01',
      createdAt: services.clock.now().toISOString(),
      currency: 'USD',
      usdRate: '1',
      unconvertedCount: 0,
      lines: [
        {
          type: 'category',
          name: 'Groceries',
          builtInId: 'groceries',
          icon: 'basketShopping',
          color: 'green',
          amount: '10.00',
        },
      ],
    });
  });
});

describe('a category with a bill payment of 45 and another expense of 10', () => {
  let bill;

  beforeEach(async () => {
    bill = await addBill(services, {name: 'Electricity', categoryId: 'utilities'});
    await markBillPaid(services, {
      billId: bill.id,
      dueDate: bill.nextDueDate,
      date: TEST_DATE,
      amount: '45.00',
    });
    await addExpense(services, {categoryId: 'utilities', amount: '10.00'});
  });

  it('counts the payment once when both are selected', async () => {
    await saveSelection(services, {categoryIds: ['utilities'], billIds: [bill.id]});

    expect((await exportSummaryJson()).lines).toMatchObject([
      {name: 'Utilities', amount: '10.00'},
      {name: 'Electricity', amount: '45.00'},
    ]);
  });

  it('omits the payment when only the category is selected', async () => {
    await saveSelection(services, {categoryIds: ['utilities']});

    expect((await exportSummaryJson()).lines).toMatchObject([{name: 'Utilities', amount: '10.00'}]);
  });

  it('omits the other expense when only the bill is selected', async () => {
    await saveSelection(services, {categoryIds: [], billIds: [bill.id]});

    expect((await exportSummaryJson()).lines).toMatchObject([
      {name: 'Electricity', amount: '45.00'},
    ]);
  });

  it('keeps the payment of a selected bill after the bill is deleted', async () => {
    await saveSelection(services, {categoryIds: [], billIds: [bill.id]});
    await deleteBill(services, bill.id);

    expect((await exportSummaryJson()).lines).toMatchObject([
      {name: 'Deleted bill', amount: '45.00'},
    ]);
  });

  it('keeps the payment out of the category after the bill is deleted', async () => {
    await saveSelection(services, {categoryIds: ['utilities']});
    await deleteBill(services, bill.id);

    expect((await exportSummaryJson()).lines).toMatchObject([{name: 'Utilities', amount: '10.00'}]);
  });
});

it('applies the saved selection to another month', async () => {
  await saveSelection(services);
  await addExpense(services, {categoryId: 'groceries', amount: '7.00', localDate: '2026-12-31'});
  await addExpense(services, {categoryId: 'groceries', amount: '9.00', localDate: '2027-01-01'});

  expect((await exportSummaryJson('2026-12')).lines).toMatchObject([{amount: '7.00'}]);
});

it('counts an expense without a rate instead of adding it', async () => {
  await saveSelection(services);
  await deleteCachedRate(services, 'EUR');
  await addExpense(services, {categoryId: 'groceries', amount: '5.00'});
  await addExpense(services, {categoryId: 'groceries', amount: '100.00', currency: 'EUR'});

  expect(await exportSummaryJson()).toMatchObject({unconvertedCount: 1, lines: [{amount: '5.00'}]});
});

it('exports a renamed built-in category without its id', async () => {
  await services.repository.categories.updateMatching(
    {id: 'groceries'},
    {name: 'Pets'},
    services.clock.now(),
  );
  await saveSelection(services);
  await addExpense(services, {categoryId: 'groceries'});

  expect((await exportSummaryJson()).lines).toMatchObject([{name: 'Pets', builtInId: null}]);
});

it('keeps the sender id when the display name changes', async () => {
  await saveSelection(services);
  const {senderId} = await exportSummaryJson();

  await saveSelection(services, {displayName: 'Flatmate'});

  expect(await exportSummaryJson()).toMatchObject({senderId, senderName: 'Flatmate'});
});

it('dates a second file later than the first when the clock was set back', async () => {
  await saveSelection(services);
  const firstFile = await exportSummaryJson();
  services.clock.setTime('2027-01-02T08:00');

  const secondFile = await exportSummaryJson();

  expect(Date.parse(secondFile.createdAt)).toBeGreaterThan(Date.parse(firstFile.createdAt));
});

it('rejects a blank display name', async () => {
  await expect(saveSelection(services, {displayName: ' '})).rejects.toMatchObject({
    code: 'nameRequired',
  });
});
