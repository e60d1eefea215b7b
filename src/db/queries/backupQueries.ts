import type {SqlExecutor} from '../connection';

export function createBackupQueries(_executor: SqlExecutor) {
  return {};
}
