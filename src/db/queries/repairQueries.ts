import type {SqlExecutor} from '../connection';

export function createRepairQueries(_executor: SqlExecutor) {
  return {};
}
