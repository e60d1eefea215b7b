import type {SqlExecutor} from '../connection';
import {MIGRATIONS} from '../migrations';

export type LabelField = 'categoryId' | 'kindId' | 'payWithId';

export function createMaintenanceQueries(executor: SqlExecutor) {
  return {
    /** Returns the expense count of each id that `labelField` holds. */
    async countExpensesByLabel(labelField: LabelField): Promise<Record<string, number>> {
      const rows = await executor.selectAll<{labelId: string; expenseCount: number}>(
        `SELECT ${labelField} AS labelId, count(*) AS expenseCount FROM expenses
        WHERE ${labelField} IS NOT NULL GROUP BY ${labelField}`,
      );
      return Object.fromEntries(rows.map(row => [row.labelId, row.expenseCount]));
    },

    /** Drops every table and applies the migrations again. Requires a transaction. */
    async resetDatabase(): Promise<void> {
      // A table is created after those that it references, so it is dropped before them.
      const tables = await executor.selectAll<{name: string}>(
        `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'
        ORDER BY rowid DESC`,
      );
      for (const {name} of tables) {
        await executor.execute(`DROP TABLE ${name}`);
      }
      for (const migrate of MIGRATIONS) {
        await migrate(executor);
      }
    },

    /** Empties the write-ahead log, which holds earlier versions of deleted pages. */
    truncateWriteAheadLog: () => executor.execute('PRAGMA wal_checkpoint(TRUNCATE)'),
  };
}
