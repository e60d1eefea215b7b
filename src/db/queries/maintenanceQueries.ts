import type {SqlExecutor} from '../connection';

export function createMaintenanceQueries(_executor: SqlExecutor) {
  return {};
}
