import type {CalendarDate} from '@domain/types';

/** The id is the same on every phone, so merging two backups never doubles an autopay payment. */
export function buildAutopayId(billId: string, dueDate: CalendarDate): string {
  return `autopay-${billId}-${dueDate}`;
}
