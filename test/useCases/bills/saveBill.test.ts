import {deleteBill, restoreBill} from '@useCases/bills/deleteBill';
import {listPaymentCandidates} from '@useCases/bills/loadBills';
import {markBillPaid} from '@useCases/bills/markBillPaid';
import {saveBill} from '@useCases/bills/saveBill';
import {updateBill} from '@useCases/bills/updateBill';

import {addBill, addPastPayments, readNextDueDate} from '../../support/billBuilders';
import {addExpense} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('saveBill', () => {
  it('creates an active bill with autopay off', async () => {
    expect(await addBill(services)).toMatchObject({
      active: true,
      autopay: false,
      categoryId: 'other',
      anchorDate: '2027-01-23',
    });
  });

  it.each([
    [{name: '  '}, 'nameRequired'],
    [{expectedAmount: '0'}, 'amountNotPositive'],
    [{expectedAmount: '1000000000.01'}, 'amountTooLarge'],
    [{nextDueDate: '2027-02-30'}, 'dueDateInvalid'],
    [{reminderDaysBefore: 15}, 'reminderDaysInvalid'],
  ])('rejects %j with %s', async (overrides, code) => {
    await expect(addBill(services, overrides)).rejects.toMatchObject({code});
  });

  it('keeps the 31st when the bill is edited while due on 28 February', async () => {
    const bill = await addBill(services, {nextDueDate: '2027-01-31'});
    await markBillPaid(services, {billId: bill.id, dueDate: '2027-01-31'});

    await updateBill(services, {id: bill.id, name: 'Power'});
    await markBillPaid(services, {billId: bill.id, dueDate: '2027-02-28'});

    expect(await readNextDueDate(services, bill)).toBe('2027-03-31');
  });

  it('anchors the schedule on a due date that the user moved', async () => {
    const {id} = await addBill(services);

    expect(await updateBill(services, {id, nextDueDate: '2027-01-25'})).toMatchObject({
      anchorDate: '2027-01-25',
    });
  });

  it('does not reopen an occurrence that was paid while the form was open', async () => {
    const bill = await addBill(services);
    await markBillPaid(services, {billId: bill.id, dueDate: '2027-01-23'});

    expect(await saveBill(services, bill)).toMatchObject({nextDueDate: '2027-02-23'});
  });

  it('resumes a reactivated bill from today', async () => {
    const {id} = await addBill(services, {nextDueDate: '2026-08-31', active: false});

    expect(await updateBill(services, {id, active: true})).toMatchObject({
      nextDueDate: '2027-01-31',
    });
  });
});

describe('linking existing expenses', () => {
  it('offers the unlinked expenses at the merchant, ignoring case and accents', async () => {
    const otherBill = await addBill(services);
    const expense = await addExpense(services, {merchant: 'Énergie'});
    await addExpense(services, {merchant: 'Énergie', billId: otherBill.id});
    await addExpense(services, {merchant: 'Énergie Café'});

    expect(await listPaymentCandidates(services, 'energie ')).toMatchObject([{id: expense.id}]);
  });

  it('settles one occurrence after another in date order', async () => {
    await addExpense(services, {id: 'january', localDate: '2027-01-04'});
    await addExpense(services, {id: 'november', localDate: '2026-11-06'});
    await addExpense(services, {id: 'december', localDate: '2026-12-05'});

    const bill = await addBill(services, {
      nextDueDate: '2026-12-05',
      expenseIdsToLink: ['january', 'november', 'december'],
    });

    expect(bill.nextDueDate).toBe('2027-02-05');
    expect(await services.repository.bills.listRecentPayments(6)).toMatchObject([
      {id: 'november', billDueDate: '2026-11-05'},
      {id: 'december', billDueDate: '2026-12-05'},
      {id: 'january', billDueDate: '2027-01-05'},
    ]);
  });
});

describe('deleteBill', () => {
  it('keeps each payment with its billDueDate and without its billId', async () => {
    const bill = await addBill(services);
    const [payment] = await addPastPayments(services, bill, ['45']);

    await deleteBill(services, bill.id);

    expect(await services.repository.expenses.getById(payment.id)).toMatchObject({
      billId: null,
      billDueDate: '2026-12-23',
    });
  });

  it('is undone by restoreBill, links included', async () => {
    const bill = await addBill(services);
    const [payment] = await addPastPayments(services, bill, ['45']);

    await restoreBill(services, await deleteBill(services, bill.id));

    expect(await services.repository.bills.listRecentPayments(6)).toMatchObject([
      {id: payment.id, billId: bill.id},
    ]);
  });
});
