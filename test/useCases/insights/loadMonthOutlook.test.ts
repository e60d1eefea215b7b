import {deleteBill} from '@useCases/bills/deleteBill';
import {loadMonthOutlook} from '@useCases/insights/loadMonthOutlook';

import {addBill} from '../../support/billBuilders';
import {addExpense, deleteCachedRate, setCachedRate} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {addPaidBill} from '../../support/insightBuilders';

const TODAY = '2027-06-03';

let services;
let paidBill;

async function loadEstimate(today = TODAY) {
  const {estimate} = await loadMonthOutlook(services, today);
  return estimate;
}

beforeEach(async () => {
  services = await createTestServices({today: TODAY});
});

it('returns null for a journal without expenses', async () => {
  expect(await loadMonthOutlook(services, TODAY)).toBeNull();
});

it('counts a bill due today and one due later on the first of the month', async () => {
  await addExpense(services, {localDate: '2027-06-01'});
  await addBill(services, {expectedAmount: '900', nextDueDate: '2027-07-01'});
  await addBill(services, {expectedAmount: '15', nextDueDate: '2027-07-15'});

  expect(await loadEstimate('2027-07-01')).toMatchObject({estimatedTotal: '915'});
});

describe('on day 3 of 30, with 90 spent and a bill of 1,000 paid', () => {
  beforeEach(async () => {
    await addExpense(services, {amount: '90', localDate: '2027-06-02'});
    ({bill: paidBill} = await addPaidBill(services, ['1000'], {nextDueDate: '2027-07-01'}));
  });

  it('estimates 1,900', async () => {
    expect(await loadEstimate()).toMatchObject({
      estimatedTotal: '1900',
      nonBillTotal: '90',
      projectedTotal: '810',
      paidBillTotal: '1000',
    });
  });

  it('still estimates 1,900 after the bill is deleted', async () => {
    await deleteBill(services, paidBill.id);

    expect(await loadEstimate()).toMatchObject({estimatedTotal: '1900'});
  });

  it('adds every occurrence of a weekly bill', async () => {
    await addBill(services, {expectedAmount: '25', cadence: 'weekly', nextDueDate: '2027-06-05'});

    expect(await loadEstimate()).toMatchObject({estimatedTotal: '2000'});
  });

  it('adds an overdue occurrence of this month', async () => {
    await addBill(services, {expectedAmount: '50', nextDueDate: '2027-06-01'});

    expect(await loadEstimate()).toMatchObject({estimatedTotal: '1950'});
  });

  it('omits an inactive bill', async () => {
    await addBill(services, {nextDueDate: '2027-06-10', active: false});

    expect(await loadEstimate()).toMatchObject({estimatedTotal: '1900'});
  });

  it('converts a due bill to the home currency', async () => {
    await setCachedRate(services, 'EUR', '0.9');
    await addBill(services, {expectedAmount: '9', currency: 'EUR', nextDueDate: '2027-06-10'});

    expect(await loadEstimate()).toMatchObject({estimatedTotal: '1910'});
  });

  it('counts a due bill without a rate instead of adding it', async () => {
    await deleteCachedRate(services, 'JPY');
    await addBill(services, {expectedAmount: '900', currency: 'JPY', nextDueDate: '2027-06-10'});

    expect(await loadEstimate()).toMatchObject({estimatedTotal: '1900', unconvertedBillCount: 1});
  });

  it('adds an expense dated after today once', async () => {
    expect(await loadEstimate('2027-06-01')).toMatchObject({
      estimatedTotal: '1090',
      postdatedTotal: '90',
    });
  });

  it.each([
    ['2027-06-06', true],
    ['2027-06-07', false],
  ])('on %s sets isEarly to %s', async (today, isEarly) => {
    expect(await loadEstimate(today)).toMatchObject({isEarly});
  });
});
