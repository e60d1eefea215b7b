import type {SqlExecutor} from '../connection';
import {receiptTable} from '../tables/receiptTable';
import {createEntityQueries} from './entityQueries';

export function createReceiptQueries(executor: SqlExecutor) {
  return createEntityQueries(executor, receiptTable);
}
