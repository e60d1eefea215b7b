import {markBillPaid} from '@useCases/bills/markBillPaid';
import {markSubscriptionUsed, updateBill} from '@useCases/bills/updateBill';
import {setInsightState} from '@useCases/insights/inbox';

import {addBill} from '../../support/billBuilders';
import {TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {addPaidBill, generateCards} from '../../support/insightBuilders';

let services;

function payNextOccurrence(bill, amount) {
  return markBillPaid(services, {
    billId: bill.id,
    dueDate: bill.nextDueDate,
    date: TEST_DATE,
    amount,
  });
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('trend cards', () => {
  it("reports the amounts in the bill's currency", async () => {
    await addPaidBill(services, ['48', '45', '42', '40'], {currency: 'EUR'});

    expect(await generateCards(services, 'billTrend')).toMatchObject([
      {evidence: {direction: 'falling', currency: 'EUR', firstAmount: '48', amount: '40'}},
    ]);
  });

  it('has none for an inactive bill', async () => {
    const {bill} = await addPaidBill(services, ['40', '42', '45', '48']);
    await updateBill(services, {id: bill.id, active: false});

    expect(await generateCards(services, 'billTrend')).toEqual([]);
  });

  it('has none when an anomaly card explains the slope', async () => {
    await addPaidBill(services, ['45', '44', '45', '70']);

    expect(await generateCards(services, 'billTrend')).toEqual([]);
  });

  it('has none when an earlier price change explains the slope', async () => {
    await addPaidBill(services, [...Array(3).fill('15.49'), ...Array(4).fill('17.99')]);

    expect(await generateCards(services, 'billTrend')).toEqual([]);
  });

  it('keeps the card of a bill that was rising before its anomaly', async () => {
    await addPaidBill(services, ['40', '42', '45', '48', '70']);

    expect(await generateCards(services, 'billTrend')).toHaveLength(1);
  });
});

describe('anomaly cards', () => {
  it('has none after 2 prior payments', async () => {
    await addPaidBill(services, ['44', '46', '70']);

    expect(await generateCards(services, 'billAnomaly')).toEqual([]);
  });

  it('has one after 3 prior payments', async () => {
    await addPaidBill(services, ['44', '46', '45', '70']);

    expect(await generateCards(services, 'billAnomaly')).toMatchObject([
      {evidence: {amount: '70', medianAmount: '45'}},
    ]);
  });

  it.each([
    ['70', 'dismissed'],
    ['72.50', 'dismissed'],
    ['140', 'unread'],
  ])(
    'after a dismissed card for 70, a payment of %s has a card that is %s',
    async (amount, state) => {
      const {bill} = await addPaidBill(services, ['44', '46', '45', '70']);
      const [card] = await generateCards(services, 'billAnomaly');
      await setInsightState(services, {ids: [card.id], state: 'dismissed'});

      await payNextOccurrence(bill, amount);

      expect(await generateCards(services, 'billAnomaly')).toMatchObject([{state}]);
    },
  );
});

describe('price change cards', () => {
  it('reports 17.99 after five payments of 15.49', async () => {
    await addPaidBill(services, [...Array(5).fill('15.49'), '17.99']);

    expect(await generateCards(services, 'priceChange')).toMatchObject([
      {evidence: {previousAmount: '15.49', amount: '17.99', yearlyDifference: '30'}},
    ]);
  });

  it('has none when the payment has an anomaly card', async () => {
    await addPaidBill(services, ['45', '45', '45', '70']);

    expect(await generateCards(services, 'priceChange')).toEqual([]);
  });
});

describe('waste cards', () => {
  it('reports a paid subscription with no recorded use', async () => {
    await addPaidBill(services, ['45'], {type: 'subscription'});

    expect(await generateCards(services, 'waste')).toMatchObject([
      {evidence: {monthlyAmount: '45.00', lastUsedAt: null}},
    ]);
  });

  it('disappears when the subscription is used', async () => {
    const {bill} = await addPaidBill(services, ['45'], {type: 'subscription'});
    await generateCards(services, 'waste');

    await markSubscriptionUsed(services, bill.id);

    expect(await generateCards(services, 'waste')).toEqual([]);
  });
});

it.each([
  ['2027-02-04', 1],
  ['2027-02-05', 0],
])(
  'on 21 January gives a yearly subscription due %s %i renewal cards',
  async (nextDueDate, expectedCount) => {
    await addBill(services, {type: 'subscription', cadence: 'yearly', nextDueDate});

    expect(await generateCards(services, 'renewal')).toHaveLength(expectedCount);
  },
);
