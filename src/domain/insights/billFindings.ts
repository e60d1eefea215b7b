import type {BillOverview} from '@domain/bills/billOverview';
import {calculateMonthlyEquivalent} from '@domain/bills/equivalents';
import {convertToHomeCurrency, type RateTable} from '@domain/money/conversion';
import {sumAmounts} from '@domain/money/statistics';
import type {CurrencyCode} from '@domain/types';

/** Returns the figures of a rising or falling trend, or null for any other bill. */
export function describeTrend({trend, recentPayments}: BillOverview) {
  const [firstPayment] = recentPayments;
  const latestPayment = recentPayments.at(-1);
  if (!trend || trend.direction === 'flat' || !firstPayment || !latestPayment) {
    return null;
  }
  return {
    direction: trend.direction,
    firstAmount: firstPayment.amount,
    amount: latestPayment.amount,
    paymentCount: recentPayments.length,
  };
}

export function listTrendingBills(overviews: readonly BillOverview[]) {
  return overviews.flatMap(overview => {
    const trend = describeTrend(overview);
    return trend && overview.bill.active ? {bill: overview.bill, ...trend} : [];
  });
}

/** Each `monthlyAmount` is in its bill's currency, and `monthlyTotal` is in `homeCurrency`. */
export function summarizeWaste(
  overviews: readonly BillOverview[],
  homeCurrency: CurrencyCode,
  rates: RateTable,
) {
  const subscriptions = overviews
    .filter(({isUnused}) => isUnused)
    .map(({bill}) => ({
      bill,
      monthlyAmount: calculateMonthlyEquivalent(bill.expectedAmount, bill.cadence),
    }));
  const homeAmounts = subscriptions.flatMap(({bill, monthlyAmount}) => {
    const source = {amount: monthlyAmount, currency: bill.currency};
    return convertToHomeCurrency(source, homeCurrency, rates).homeAmount ?? [];
  });
  return {
    subscriptions,
    monthlyTotal: sumAmounts(homeAmounts).toFixed(),
    unconvertedBillCount: subscriptions.length - homeAmounts.length,
  };
}
