import type {SqlExecutor} from '../connection';

export function createHouseholdQueries(_executor: SqlExecutor) {
  return {};
}
