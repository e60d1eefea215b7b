import type {SqlExecutor} from '../connection';
import {receiptTable} from '../tables';
import {createEntityQueries} from './entityQueries';

export function createReceiptQueries(executor: SqlExecutor) {
  return createEntityQueries(executor, receiptTable);
}
