import type {BillInput} from '@domain/bills/buildBill';
import {toCalendarDate} from '@domain/dates/calendarDate';
import type {Bill} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';
import {writeBill} from './saveBill';

/** Applies the fields of `changes` to the stored bill `changes.id`. */
export function updateBill(
  services: Services,
  changes: Partial<BillInput> & {id: string},
): Promise<Bill> {
  return runWrite(services, async context => {
    const bill = await context.queries.bills.getById(changes.id);
    return writeBill(context, {...bill, ...changes});
  });
}

export function markSubscriptionUsed(services: Services, billId: string): Promise<Bill> {
  return updateBill(services, {id: billId, lastUsedAt: toCalendarDate(services.clock.now())});
}
