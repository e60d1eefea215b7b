import {getNextDueDate} from '@domain/bills/occurrences';
import type {CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';
import {moveToUnpaidDueDate, reopenOccurrence} from './dueDates';

interface Occurrence {
  billId: string;
  dueDate: CalendarDate;
}

/** Advances past `dueDate` with no expense. It does nothing unless that occurrence is the open one. */
export function skipOccurrence(services: Services, {billId, dueDate}: Occurrence): Promise<void> {
  return runWrite(services, async context => {
    const bill = await context.queries.bills.getById(billId);
    if (bill.nextDueDate === dueDate) {
      await moveToUnpaidDueDate(context, bill, getNextDueDate(bill, dueDate));
    }
  });
}

export function undoSkipOccurrence(
  services: Services,
  {billId, dueDate}: Occurrence,
): Promise<void> {
  return runWrite(services, context => reopenOccurrence(context, billId, dueDate));
}
