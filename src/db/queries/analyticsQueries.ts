import type {SqlExecutor} from '../connection';

export function createAnalyticsQueries(_executor: SqlExecutor) {
  return {};
}
