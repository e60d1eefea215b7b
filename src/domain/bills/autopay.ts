import type {Bill, CalendarDate} from '@domain/types';

export function isDueForAutopay(bill: Bill, dueDate: CalendarDate, today: CalendarDate): boolean {
  return bill.active && bill.autopay && dueDate <= today;
}

/** The id is the same on every phone, so merging two backups never doubles an autopay payment. */
export function buildAutopayId(billId: string, dueDate: CalendarDate): string {
  return `autopay-${billId}-${dueDate}`;
}
