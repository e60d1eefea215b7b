import {calculateMedian} from '@domain/money/statistics';
import {markBillPaid} from '@useCases/bills/markBillPaid';
import {readBillOverviews} from '@useCases/bills/readBillOverviews';
import {markSubscriptionUsed} from '@useCases/bills/updateBill';
import Decimal from 'decimal.js';
import fc from 'fast-check';

import {addBill, addPastPayments} from '../../support/billBuilders';
import {addExpense, deleteCachedRate, setCachedRate, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function readOverview({repository}) {
  const [overview] = await readBillOverviews(repository, TEST_DATE);
  return overview;
}

/** Uses its own database, because a property test calls it repeatedly. */
async function analyzePayments(amounts) {
  const isolatedServices = await createTestServices();
  await addPastPayments(isolatedServices, await addBill(isolatedServices), amounts);
  return readOverview(isolatedServices);
}

describe('readBillOverviews', () => {
  it('returns no analysis for a bill without payments', async () => {
    expect(await analyzePayments([])).toMatchObject({
      recentPayments: [],
      trend: null,
      anomaly: null,
      priceChange: null,
    });
  });

  it('returns the last 6 payments, oldest first', async () => {
    const {recentPayments} = await analyzePayments(['1', '2', '3', '4', '5', '6', '7']);

    expect(recentPayments.map(payment => payment.amount)).toEqual(['2', '3', '4', '5', '6', '7']);
  });

  it('flags 70 after payments with a median of 43.5', async () => {
    const {anomaly} = await analyzePayments(['40', '42', '45', '48', '70']);

    expect(anomaly).toMatchObject({amount: '70', medianAmount: '43.5', priorPaymentCount: 4});
  });

  it('reports 17.99 after five payments of 15.49 as a price change only', async () => {
    const overview = await analyzePayments(['15.49', '15.49', '15.49', '15.49', '15.49', '17.99']);

    expect(overview).toMatchObject({
      trend: {direction: 'flat'},
      anomaly: null,
      priceChange: {previousAmount: '15.49', amount: '17.99'},
    });
  });

  it('finds the same median in SQL as decimal arithmetic does over every prior payment', () => {
    const amountArbitrary = fc.integer({min: 1, max: 1e7}).map(cents => Decimal.div(cents, 100));
    return fc.assert(
      fc.asyncProperty(fc.array(amountArbitrary, {minLength: 1, maxLength: 12}), async amounts => {
        const {anomaly} = await analyzePayments([...amounts.map(String), '1000000000']);

        expect(anomaly.medianAmount).toBe(calculateMedian(amounts).toFixed());
      }),
      {numRuns: 15},
    );
  });

  it('keeps a constant 50 EUR flat while the USD rate changes', async () => {
    const bill = await addBill(services, {expectedAmount: '50', currency: 'EUR'});
    await setCachedRate(services, 'EUR', '1');
    await markBillPaid(services, {billId: bill.id, dueDate: '2026-10-23'});
    await setCachedRate(services, 'EUR', '0.8');
    await markBillPaid(services, {billId: bill.id, dueDate: '2026-11-23'});
    await setCachedRate(services, 'EUR', '0.5');
    await markBillPaid(services, {billId: bill.id, dueDate: '2026-12-23'});

    expect(await readOverview(services)).toMatchObject({trend: {slope: '0'}, anomaly: null});
  });

  it("ranks a payment in another currency by its value in the bill's currency", async () => {
    await setCachedRate(services, 'JPY', '150');
    const bill = await addBill(services);
    await addExpense(services, {
      billId: bill.id,
      amount: '3000',
      currency: 'JPY',
      localDate: '2026-05-23',
    });
    await addPastPayments(services, bill, ['10', '30', '90']);

    expect((await readOverview(services)).anomaly.medianAmount).toBe('20');
  });

  it('does not report a converted payment as a price change', async () => {
    const bill = await addBill(services);
    await addPastPayments(services, bill, ['45', '45', '45']);
    await addExpense(services, {billId: bill.id, amount: '41', currency: 'EUR'});

    expect((await readOverview(services)).priceChange).toBeNull();
  });

  it("leaves out a payment that has no rate to the bill's currency", async () => {
    await deleteCachedRate(services, 'JPY');
    const bill = await addBill(services);
    await addPastPayments(services, bill, ['45']);
    await addExpense(services, {billId: bill.id, amount: '7000', currency: 'JPY'});

    expect(await readOverview(services)).toMatchObject({
      recentPayments: [{amount: '45'}],
      anomaly: null,
    });
  });

  it('reports a paid subscription with no recorded use as unused', async () => {
    const bill = await addBill(services, {type: 'subscription'});
    await addPastPayments(services, bill, ['45']);
    expect((await readOverview(services)).isUnused).toBe(true);
  });

  it('does not report a subscription that is marked as used', async () => {
    const bill = await addBill(services, {type: 'subscription'});
    await addPastPayments(services, bill, ['45']);

    await markSubscriptionUsed(services, bill.id);

    expect((await readOverview(services)).isUnused).toBe(false);
  });

  it('issues four statements for 20 bills', async () => {
    await Promise.all(Array.from({length: 20}, () => addBill(services)));
    services.database.statements.length = 0;

    await readBillOverviews(services.repository, TEST_DATE);

    expect(services.database.statements).toHaveLength(4);
  });
});
