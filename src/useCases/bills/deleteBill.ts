import {applyEdit} from '@domain/entity';
import type {Bill} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';

/** Returns what `restoreBill` needs. The expenses stay, and keep their `billDueDate`. */
export function deleteBill(services: Services, billId: string): Promise<Bill> {
  return runWrite(services, async ({queries, now}) => {
    const bill = await queries.bills.getById(billId);
    await queries.expenses.updateMatching({billId}, {billId: null, deletedBillId: billId}, now);
    await queries.bills.deleteByIds([billId], now);
    return bill;
  });
}

export function restoreBill(services: Services, bill: Bill): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
    await queries.bills.save(applyEdit(bill, {}, now));
    await queries.bills.relinkRestoredBills(now);
  });
}
