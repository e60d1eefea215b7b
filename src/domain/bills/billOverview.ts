import {convertToHomeCurrency, type RateTable} from '@domain/money/conversion';
import {calculateMedian} from '@domain/money/statistics';
import type {Bill, CalendarDate, DecimalString, Expense, RateSnapshot} from '@domain/types';
import Decimal from 'decimal.js';

import {type BillAnomaly, detectAnomaly} from './anomaly';
import {detectPriceChange, type PriceChange} from './priceChange';
import {isRenewingSoon, isUnusedSubscription} from './subscriptions';
import {type BillTrend, calculateBillTrend} from './trend';

/** An expense that is linked to a bill, in the currency that it was paid in. */
export interface PaymentRow
  extends RateSnapshot, Pick<Expense, 'id' | 'amount' | 'currency' | 'localDate' | 'payWithId'> {
  billId: string;
  billDueDate: CalendarDate;
}

/** One of the one or two middle payments, by amount, among those before a bill's latest. */
export interface MedianPaymentRow extends PaymentRow {
  priorPaymentCount: number;
}

export interface BillPayment {
  /** The id of the expense. */
  id: string;
  /** In the bill's currency. */
  amount: DecimalString;
  /** True when it was paid in another currency. */
  isConverted: boolean;
  date: CalendarDate;
  dueDate: CalendarDate;
}

export interface BillOverview {
  bill: Bill;
  /** The last 6 payments, oldest first, without those that lack a rate to the bill's currency. */
  recentPayments: BillPayment[];
  trend: BillTrend | null;
  /** Describes the last of `recentPayments`, as `priceChange` does. */
  anomaly: BillAnomaly | null;
  priceChange: PriceChange | null;
  isUnused: boolean;
  isRenewingSoon: boolean;
}

interface BillHistory {
  /** Oldest first. */
  recentRows: readonly PaymentRow[];
  medianRows: readonly MedianPaymentRow[];
}

function convertPayments(rows: readonly PaymentRow[], bill: Bill, rates: RateTable): BillPayment[] {
  return rows.flatMap(row => {
    const isConverted = row.currency !== bill.currency;
    const amount = isConverted
      ? convertToHomeCurrency(row, bill.currency, rates).homeAmount
      : row.amount;
    return amount === null
      ? []
      : {id: row.id, amount, isConverted, date: row.localDate, dueDate: row.billDueDate};
  });
}

function parseAmounts(payments: readonly BillPayment[]): Decimal[] {
  return payments.map(payment => new Decimal(payment.amount));
}

export function buildBillOverview(
  bill: Bill,
  {recentRows, medianRows}: BillHistory,
  rates: RateTable,
  today: CalendarDate,
): BillOverview {
  const recentPayments = convertPayments(recentRows, bill, rates);
  const amounts = parseAmounts(recentPayments);
  const latestAmount = amounts.at(-1);
  const middleAmounts = parseAmounts(convertPayments(medianRows, bill, rates));
  const priorPaymentCount = medianRows[0]?.priorPaymentCount ?? 0;
  return {
    bill,
    recentPayments,
    trend: calculateBillTrend(amounts),
    anomaly:
      latestAmount && priorPaymentCount > 0
        ? detectAnomaly(latestAmount, calculateMedian(middleAmounts), priorPaymentCount)
        : null,
    // A converted amount moves with the exchange rate, which is not a new price.
    priceChange: recentPayments.at(-1)?.isConverted ? null : detectPriceChange(amounts),
    isUnused: isUnusedSubscription(bill, recentRows.at(-1)?.localDate ?? null, today),
    isRenewingSoon: isRenewingSoon(bill, today),
  };
}
