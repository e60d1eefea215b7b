import {advanceBill} from '@useCases/bills/advanceBill';
import {saveBill} from '@useCases/bills/saveBill';

import {createTestServices} from '../../support/createTestServices';
import {
  buildStatement,
  importText,
  listStoredExpenses,
  planText,
  undoImport,
} from '../../support/csvBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const RENT = {
  id: 'rent',
  name: 'Rent',
  type: 'bill',
  expectedAmount: '900.00',
  currency: 'USD',
  cadence: 'monthly',
  nextDueDate: '2027-01-01',
  categoryId: 'housing',
};
const LANDLORD_ROWS = [
  '2026-11-02,Oakfield Lettings 1102,900.00',
  '2026-12-01,Oakfield Lettings 1201,900.00',
  '2027-01-01,Oakfield Lettings 0101,900.00',
];

describe('an existing bill', () => {
  it('gets the row that contains its name, which takes its category', async () => {
    await saveBill(services, RENT);

    await importText(services, buildStatement('2027-01-02,STANDING ORDER RENT,900.00'));

    expect(await listStoredExpenses(services)).toMatchObject([
      {billId: 'rent', billDueDate: '2027-01-01', categoryId: 'housing'},
    ]);
  });

  it('advances past a recurring payment with its amount and cadence', async () => {
    await saveBill(services, RENT);

    await importText(services, buildStatement(...LANDLORD_ROWS));

    expect(await services.repository.bills.listAll()).toMatchObject([
      {id: 'rent', nextDueDate: '2027-02-01'},
    ]);
  });

  it('is due again after Undo', async () => {
    await saveBill(services, RENT);

    await undoImport(services, await importText(services, buildStatement(...LANDLORD_ROWS)));

    expect(await services.repository.bills.listAll()).toMatchObject([{nextDueDate: '2027-01-01'}]);
  });

  it('is not linked to a row with a similar name and an amount outside the tolerance', async () => {
    await saveBill(services, RENT);

    expect(await planText(services, buildStatement('2027-01-02,Rent a Car,120.00'))).toMatchObject({
      billLinks: [],
    });
  });

  it('gets no row when the user declines the link', async () => {
    await saveBill(services, RENT);

    await importText(services, buildStatement('2027-01-02,Rent,900.00'), {
      linkedBillIds: new Set(),
    });

    expect(await listStoredExpenses(services)).toMatchObject([{billId: null, billDueDate: null}]);
  });

  it('flags a row for an occurrence that autopay recorded with another amount', async () => {
    await saveBill(services, {...RENT, autopay: true});
    await advanceBill(services, 'rent');

    expect(await planText(services, buildStatement('2027-01-08,Rent,925.00'))).toMatchObject({
      expenses: [],
      duplicates: [{storedExpense: {amount: '900.00'}}],
    });
  });
});

describe('a recurring payment', () => {
  it('becomes a bill that is next due after today', async () => {
    await importText(services, buildStatement(...LANDLORD_ROWS));

    expect(await services.repository.bills.listAll()).toMatchObject([
      {
        name: 'Oakfield Lettings',
        cadence: 'monthly',
        expectedAmount: '900.00',
        nextDueDate: '2027-02-01',
        active: true,
      },
    ]);
  });

  it('settles one occurrence with each row', async () => {
    await importText(services, buildStatement(...LANDLORD_ROWS));

    expect(await listStoredExpenses(services)).toMatchObject([
      {billDueDate: '2026-11-01'},
      {billDueDate: '2026-12-01'},
      {billDueDate: '2027-01-01'},
    ]);
  });

  it('gets its next payment from a later file', async () => {
    await importText(services, buildStatement(...LANDLORD_ROWS));

    await importText(services, buildStatement('2027-02-01,Oakfield Lettings 0201,950.00'));

    expect(await services.repository.bills.listAll()).toMatchObject([{nextDueDate: '2027-03-01'}]);
  });

  it('leaves no bill after Undo', async () => {
    await undoImport(services, await importText(services, buildStatement(...LANDLORD_ROWS)));

    expect(await services.repository.bills.listAll()).toEqual([]);
  });

  it.each([
    ['weekly', ['2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18']],
    ['quarterly', ['2026-06-30', '2026-09-30', '2026-12-31']],
    ['yearly', ['2025-03-14', '2026-03-15']],
  ])('is recognized as %s', async (cadence, dates) => {
    const plan = await planText(
      services,
      buildStatement(...dates.map(date => `${date},Club,25.00`)),
    );

    expect(plan.recurringPayments).toMatchObject([{bill: {cadence, active: true}}]);
  });

  it('is inactive when its payments stopped', async () => {
    const plan = await planText(
      services,
      buildStatement('2026-03-14,Club,25.00', '2026-04-14,Club,25.00', '2026-05-14,Club,25.00'),
    );

    expect(plan.recurringPayments).toMatchObject([{bill: {active: false}}]);
  });

  it('is offered and not preselected when its amount varies', async () => {
    const plan = await planText(
      services,
      buildStatement('2026-11-14,Power,61.20', '2026-12-14,Power,74.80', '2027-01-14,Power,86.00'),
    );

    expect(plan.recurringPayments).toMatchObject([
      {isLikelyBill: false, bill: {expectedAmount: '86.00'}},
    ]);
  });

  it('is found among other purchases from its payee', async () => {
    const plan = await planText(
      services,
      buildStatement(
        '2026-11-14,Megastore,8.99',
        '2026-11-20,Megastore,54.10',
        '2026-12-14,Megastore,8.99',
        '2027-01-14,Megastore,8.99',
      ),
    );

    expect(plan.recurringPayments).toMatchObject([
      {payments: [{lineNumber: 2}, {lineNumber: 4}, {lineNumber: 5}]},
    ]);
  });

  it('is not found in weekly purchases of varying amounts', async () => {
    const plan = await planText(
      services,
      buildStatement(
        '2026-12-26,Market,61.20',
        '2027-01-02,Market,74.80',
        '2027-01-09,Market,66.00',
        '2027-01-16,Market,58.35',
      ),
    );

    expect(plan.recurringPayments).toEqual([]);
  });
});
