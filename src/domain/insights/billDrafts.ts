import {type BillAnomaly, detectAnomaly} from '@domain/bills/anomaly';
import type {BillOverview, BillPayment} from '@domain/bills/billOverview';
import {calculateMonthlyEquivalent, calculateYearlyEquivalent} from '@domain/bills/equivalents';
import {calculateBillTrend} from '@domain/bills/trend';
import type {Bill} from '@domain/types';
import Decimal from 'decimal.js';

import {describeTrend} from './billFindings';
import type {InsightEvidence} from './evidence';
import type {InsightDraft} from './insight';

/** A step in price is reported only after this many payments. */
const MIN_PRIOR_PAYMENT_COUNT = 3;

/** `key` distinguishes the cards of one kind for one bill: each key appears once. */
interface KeyedEvidence {
  key: string;
  evidence: InsightEvidence;
}

function describeBill({id, name, categoryId, currency}: Bill) {
  return {billId: id, billName: name, categoryId, currency};
}

/**
 * Returns the first of the consecutive latest payments that are anomalous and within 25% of the
 * last one. Returns undefined when all of `payments` are, because that price level is not new.
 */
function findPriceLevelStart(payments: readonly BillPayment[], anomaly: BillAnomaly) {
  const isWithinThreshold = (payment: BillPayment, amount: string) =>
    !detectAnomaly(new Decimal(payment.amount), new Decimal(amount), anomaly.priorPaymentCount);
  const previousLevelIndex = payments
    .map(
      payment =>
        isWithinThreshold(payment, anomaly.amount) &&
        !isWithinThreshold(payment, anomaly.medianAmount),
    )
    .lastIndexOf(false);
  return previousLevelIndex === -1 ? undefined : payments[previousLevelIndex + 1];
}

function buildAnomalyEvidence({bill, anomaly, recentPayments}: BillOverview): KeyedEvidence | null {
  const levelStart = anomaly && findPriceLevelStart(recentPayments, anomaly);
  if (!levelStart || anomaly.priorPaymentCount < MIN_PRIOR_PAYMENT_COUNT) {
    return null;
  }
  const {amount, medianAmount} = anomaly;
  return {
    key: new Decimal(levelStart.amount).toFixed(),
    evidence: {kind: 'billAnomaly', ...describeBill(bill), amount, medianAmount},
  };
}

function buildPriceChangeEvidence({bill, priceChange}: BillOverview): KeyedEvidence | null {
  if (!priceChange) {
    return null;
  }
  const difference = Decimal.sub(priceChange.amount, priceChange.previousAmount).abs().toFixed();
  const yearlyDifference = calculateYearlyEquivalent(difference, bill.cadence);
  return {
    key: priceChange.amount,
    evidence: {kind: 'priceChange', ...describeBill(bill), ...priceChange, yearlyDifference},
  };
}

/** Returns true when the slope comes from one step in price, and so is not a gradual trend. */
function isSingleStep(
  {recentPayments, trend}: BillOverview,
  isLatestPaymentReported: boolean,
): boolean {
  const amounts = recentPayments.map(payment => new Decimal(payment.amount));
  if (isLatestPaymentReported) {
    return calculateBillTrend(amounts.slice(0, -1))?.direction !== trend?.direction;
  }
  const changedAmounts = amounts.filter(
    (amount, index) => !amount.equals(amounts[index - 1] ?? amount),
  );
  return changedAmounts.length === 1 && amounts.length > MIN_PRIOR_PAYMENT_COUNT;
}

function buildTrendEvidence(
  overview: BillOverview,
  isLatestPaymentReported: boolean,
): KeyedEvidence | null {
  const trend = describeTrend(overview);
  return trend && !isSingleStep(overview, isLatestPaymentReported)
    ? {
        key: trend.direction,
        evidence: {kind: 'billTrend', ...describeBill(overview.bill), ...trend},
      }
    : null;
}

function buildWasteEvidence({bill, isUnused}: BillOverview): KeyedEvidence | null {
  if (!isUnused) {
    return null;
  }
  const {lastUsedAt, expectedAmount, cadence} = bill;
  const monthlyAmount = calculateMonthlyEquivalent(expectedAmount, cadence);
  return {
    key: lastUsedAt ?? 'never',
    evidence: {kind: 'waste', ...describeBill(bill), monthlyAmount, lastUsedAt},
  };
}

function buildRenewalEvidence({bill, isRenewingSoon}: BillOverview): KeyedEvidence | null {
  const {expectedAmount: amount, nextDueDate: dueDate} = bill;
  return isRenewingSoon
    ? {key: dueDate, evidence: {kind: 'renewal', ...describeBill(bill), amount, dueDate}}
    : null;
}

/** Returns the cards of one bill. One change of price gives one card, whichever rules it meets. */
export function buildBillDrafts(overview: BillOverview): InsightDraft[] {
  const {bill, recentPayments} = overview;
  if (!bill.active) {
    return [];
  }
  const latestPaymentEvidence =
    buildAnomalyEvidence(overview) ?? buildPriceChangeEvidence(overview);
  return [
    latestPaymentEvidence,
    buildTrendEvidence(overview, latestPaymentEvidence !== null),
    buildWasteEvidence(overview),
    buildRenewalEvidence(overview),
  ]
    .filter(keyedEvidence => keyedEvidence !== null)
    .map(({key, evidence}) => ({
      id: `${evidence.kind}:${bill.id}:${key}`,
      refIds: recentPayments.map(payment => payment.id),
      evidence,
    }));
}
