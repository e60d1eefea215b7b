import type {SqlExecutor} from '../connection';
import {billTable} from '../tables/billTable';
import {createEntityQueries} from './entityQueries';

export function createBillQueries(executor: SqlExecutor) {
  return createEntityQueries(executor, billTable);
}
