import {convertToHomeCurrency, type RateTable} from '@domain/money/conversion';
import {sumAmounts} from '@domain/money/statistics';
import type {Bill, CalendarDate, CurrencyCode, DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

import {listUnpaidDueDates} from './occurrences';

interface UnpaidTotal {
  total: DecimalString;
  /** The bills that `total` omits because they have no exchange rate. */
  unconvertedBillCount: number;
}

/** Sums every unpaid occurrence of the active `bills` up to `endDate`, however long overdue. */
export function sumUnpaidOccurrences(
  bills: readonly Bill[],
  endDate: CalendarDate,
  homeCurrency: CurrencyCode,
  rates: RateTable,
): UnpaidTotal {
  const dueBills = bills.filter(bill => bill.active && bill.nextDueDate <= endDate);
  const billTotals = dueBills.flatMap(bill => {
    const source = {amount: bill.expectedAmount, currency: bill.currency};
    const {homeAmount} = convertToHomeCurrency(source, homeCurrency, rates);
    const dueDates = listUnpaidDueDates(bill, {startDate: bill.nextDueDate, endDate});
    return homeAmount === null ? [] : Decimal.mul(homeAmount, dueDates.length);
  });
  return {
    total: sumAmounts(billTotals).toFixed(),
    unconvertedBillCount: dueBills.length - billTotals.length,
  };
}
