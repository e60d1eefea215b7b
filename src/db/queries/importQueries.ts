import type {SqlExecutor} from '../connection';

export function createImportQueries(_executor: SqlExecutor) {
  return {};
}
