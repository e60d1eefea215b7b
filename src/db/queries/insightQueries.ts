import type {SqlExecutor} from '../connection';

export function createInsightQueries(_executor: SqlExecutor) {
  return {};
}
