import {applyEdit} from '@domain/entity';
import type {Bill} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';

interface DeletedBill {
  bill: Bill;
  paymentIds: string[];
}

/** Returns what `restoreBill` needs. The expenses stay, and keep their `billDueDate`. */
export function deleteBill(services: Services, billId: string): Promise<DeletedBill> {
  return runWrite(services, async ({queries, now}) => {
    const bill = await queries.bills.getById(billId);
    const payments = await queries.bills.listPaymentLinks(billId);
    await queries.expenses.updateMatching({billId}, {billId: null}, now);
    await queries.bills.deleteByIds([billId], now);
    return {bill, paymentIds: payments.map(payment => payment.id)};
  });
}

export function restoreBill(services: Services, {bill, paymentIds}: DeletedBill): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
    const payments = await queries.expenses.listByIds(paymentIds);
    await queries.bills.save(applyEdit(bill, {}, now));
    await queries.expenses.saveAll(
      payments.map(payment => applyEdit(payment, {billId: bill.id}, now)),
    );
  });
}
