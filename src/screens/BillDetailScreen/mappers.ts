import type {BillOverview} from '@domain/bills/billOverview';
import {calculateBillTrend} from '@domain/bills/trend';
import type {Cadence, CalendarDate} from '@domain/types';
import type {Formatter} from '@i18n/FormatterProvider';
import Decimal from 'decimal.js';
import type {TFunction} from 'i18next';

/** Names the occurrence due on `dueDate`: `short` goes below a bar, and `long` in a sentence. */
export function formatOccurrence(dueDate: CalendarDate, cadence: Cadence, {formatDate}: Formatter) {
  switch (cadence) {
    case 'weekly':
      return {short: formatDate(dueDate, 'dayShortMonth'), long: formatDate(dueDate, 'dayMonth')};
    case 'monthly':
      return {short: formatDate(dueDate, 'shortMonth'), long: formatDate(dueDate, 'month')};
    case 'quarterly':
      return {short: formatDate(dueDate, 'shortMonth'), long: formatDate(dueDate, 'monthYear')};
    case 'yearly':
      return {short: dueDate.slice(0, 4), long: dueDate.slice(0, 4)};
  }
}

/** `dayCount` runs from the due date to the payment, so it is negative for an early one. */
export function describeDelay(dayCount: number, t: TFunction): string {
  if (dayCount === 0) {
    return t('bills.payments.onTime');
  }
  return dayCount < 0
    ? t('bills.payments.early', {count: -dayCount})
    : t('bills.payments.after', {count: dayCount});
}

/** Returns true when only the latest payment stands out, so a change per period would mislead. */
export function isFlatUntilLatest({recentPayments, anomaly, priceChange}: BillOverview): boolean {
  const priorAmounts = recentPayments.slice(0, -1).map(payment => new Decimal(payment.amount));
  const hasLatestChanged = anomaly !== null || priceChange !== null;
  return hasLatestChanged && calculateBillTrend(priorAmounts)?.direction === 'flat';
}
