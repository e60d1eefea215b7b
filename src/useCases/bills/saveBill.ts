import {type BillInput, buildBill} from '@domain/bills/buildBill';
import type {Bill} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite, type WriteContext} from '../writeContext';
import {linkExpensesToBill} from './linkExpensesToBill';

interface BillRequest extends BillInput {
  /** Existing expenses that become payments of the bill. */
  expenseIdsToLink?: readonly string[];
}

/** `saveBill` inside a transaction that the caller owns. */
export async function writeBill(context: WriteContext, request: BillRequest): Promise<Bill> {
  const {queries, now} = context;
  const previous = await queries.bills.findById(request.id);
  await queries.bills.save(buildBill(request, previous, now));
  return linkExpensesToBill(context, request.id, request.expenseIdsToLink ?? []);
}

/** Creates or replaces the bill `request.id`. A due date that is already paid moves to the next. */
export function saveBill(services: Services, request: BillRequest): Promise<Bill> {
  return runWrite(services, context => writeBill(context, request));
}
