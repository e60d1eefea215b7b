import {detectAnomaly} from '@domain/bills/anomaly';
import {getDueStatus} from '@domain/bills/dueStatus';
import {calculateMonthlyEquivalent} from '@domain/bills/equivalents';
import {calculateMedianDelayDays} from '@domain/bills/paymentPattern';
import {detectPriceChange} from '@domain/bills/priceChange';
import {isRenewingSoon, isUnusedSubscription} from '@domain/bills/subscriptions';
import {calculateBillTrend} from '@domain/bills/trend';
import {addCalendarDays} from '@domain/dates/calendarDate';
import Decimal from 'decimal.js';

import {buildStoredBill} from '../../support/billBuilders';
import {TEST_DATE} from '../../support/builders';

const toDecimals = amounts => amounts.map(amount => new Decimal(amount));
const subtractDays = dayCount => addCalendarDays(TEST_DATE, -dayCount);

describe('calculateBillTrend', () => {
  it('gives 40, 42, 45, 48 a slope of +6.17% of the mean', () => {
    expect(calculateBillTrend(toDecimals([40, 42, 45, 48]))).toEqual({
      direction: 'rising',
      slope: '2.7',
      relativeSlope: expect.closeTo(0.0617, 4),
    });
  });

  it.each([
    [[97, 100, 103], 'flat'],
    [[96.99, 100, 103.01], 'rising'],
    [[103, 100, 97], 'flat'],
    [[103.01, 100, 96.99], 'falling'],
  ])('classifies %j as %s', (amounts, expectedDirection) => {
    expect(calculateBillTrend(toDecimals(amounts)).direction).toBe(expectedDirection);
  });

  it('ignores the payments before the last 6', () => {
    expect(calculateBillTrend(toDecimals([1, 50, 50, 50, 50, 50, 50])).slope).toBe('0');
  });

  it('returns null for 2 payments', () => {
    expect(calculateBillTrend(toDecimals([40, 80]))).toBeNull();
  });
});

describe('detectAnomaly', () => {
  it.each(['125', '75'])('accepts %s, exactly 25%% from a median of 100', amount => {
    expect(detectAnomaly(new Decimal(amount), new Decimal(100), 3)).toBeNull();
  });

  it.each([
    ['125.01', 0.2501],
    ['74.99', -0.2501],
  ])('flags %s against a median of 100', (amount, relativeDifference) => {
    expect(detectAnomaly(new Decimal(amount), new Decimal(100), 3)).toMatchObject({
      relativeDifference,
    });
  });
});

describe('detectPriceChange', () => {
  it('reports a change after 3 equal payments in any notation', () => {
    expect(detectPriceChange(toDecimals(['10', '10.0', '10.00', '9']))).toEqual({
      previousAmount: '10',
      amount: '9',
    });
  });

  it.each([[[10, 10, 12]], [[10, 11, 10, 12]], [[10, 10, 10, 10]], [[10, 10, 10, 12, 12]]])(
    'reports nothing for %j',
    amounts => {
      expect(detectPriceChange(toDecimals(amounts))).toBeNull();
    },
  );
});

describe('calculateMonthlyEquivalent', () => {
  it.each([
    ['120', 'yearly', '10.00'],
    ['10', 'weekly', '43.33'],
    ['50', 'quarterly', '16.67'],
    ['1.235', 'monthly', '1.235'],
  ])('converts %s %s to %s', (amount, cadence, expectedAmount) => {
    expect(calculateMonthlyEquivalent(amount, cadence)).toBe(expectedAmount);
  });
});

describe('isUnusedSubscription', () => {
  it.each([
    [true, 'last used 31 days ago', {lastUsedAt: subtractDays(31)}, subtractDays(10)],
    [false, 'last used 30 days ago', {lastUsedAt: subtractDays(30)}, subtractDays(10)],
    [true, 'never used and paid 60 days ago', {}, subtractDays(60)],
    [false, 'never used and paid 61 days ago', {}, subtractDays(61)],
    [false, 'never paid', {}, null],
    [false, 'inactive', {active: false}, subtractDays(10)],
    [false, 'of another type', {type: 'commitment'}, subtractDays(10)],
  ])('returns %s when it is %s', (expected, _description, overrides, lastPaidDate) => {
    const bill = buildStoredBill({type: 'subscription', ...overrides});

    expect(isUnusedSubscription(bill, lastPaidDate, TEST_DATE)).toBe(expected);
  });
});

describe('isRenewingSoon on 21 January', () => {
  it.each([
    [true, 'yearly', '2027-02-04'],
    [false, 'yearly', '2027-02-05'],
    [false, 'yearly', '2027-01-20'],
    [false, 'monthly', '2027-02-04'],
  ])('returns %s for a %s subscription due on %s', (expected, cadence, nextDueDate) => {
    const bill = buildStoredBill({type: 'subscription', cadence, nextDueDate});

    expect(isRenewingSoon(bill, TEST_DATE)).toBe(expected);
  });
});

describe('getDueStatus on 21 January', () => {
  it.each([
    ['overdue', '2027-01-20'],
    ['dueSoon', '2027-01-21'],
    ['dueSoon', '2027-01-28'],
    ['later', '2027-01-29'],
  ])('returns %s for a bill due on %s', (expectedStatus, nextDueDate) => {
    expect(getDueStatus(buildStoredBill({nextDueDate}), TEST_DATE)).toBe(expectedStatus);
  });
});

describe('calculateMedianDelayDays', () => {
  const payments = [
    {date: '2027-01-08', dueDate: '2027-01-10'},
    {date: '2027-02-25', dueDate: '2027-02-10'},
    {date: '2027-03-07', dueDate: '2027-03-10'},
  ];

  it('returns the median, which one late payment does not move', () => {
    expect(calculateMedianDelayDays(payments)).toBe(-2);
  });

  it('returns null for 2 payments', () => {
    expect(calculateMedianDelayDays(payments.slice(1))).toBeNull();
  });
});
