import {loadBillsSummary} from '@useCases/bills/loadBills';

import {addBill, addPastPayments} from '../../support/billBuilders';
import {addExpense, deleteCachedRate, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('loadBillsSummary', () => {
  it('counts only the bill payments of this month as paid', async () => {
    await addPastPayments(services, await addBill(services, {nextDueDate: '2027-02-05'}), [
      '40',
      '42',
    ]);
    await addExpense(services);

    expect((await loadBillsSummary(services, TEST_DATE)).paid.total).toBe('42');
  });

  it.each([
    ['each weekly occurrence up to the end of the month', {cadence: 'weekly'}, '90'],
    ['an occurrence that is overdue since last month', {nextDueDate: '2026-12-30'}, '90'],
    ['nothing for a bill due next month', {nextDueDate: '2027-02-01'}, '0'],
    ['nothing for an inactive bill', {active: false}, '0'],
  ])('counts as unpaid %s', async (_description, overrides, expectedTotal) => {
    await addBill(services, overrides);

    expect((await loadBillsSummary(services, TEST_DATE)).unpaid.total).toBe(expectedTotal);
  });

  it('counts a bill without a rate instead of adding it', async () => {
    await deleteCachedRate(services, 'EUR');
    await addBill(services);
    await addBill(services, {currency: 'EUR'});

    expect((await loadBillsSummary(services, TEST_DATE)).unpaid).toEqual({
      total: '45',
      unconvertedBillCount: 1,
    });
  });
});
