import type {SqlDriver, SqlRow} from '@db/SqlDriver';
import Database from 'better-sqlite3';

/** Prepares each statement anew, as op-sqlite's `execute` does on the phone. */
export async function openNodeSqlDriver(filePath = ':memory:'): Promise<SqlDriver> {
  const database = new Database(filePath);
  return {
    async execute(sql, parameters) {
      const statement = database.prepare<unknown[], SqlRow>(sql);
      if (statement.reader) {
        return statement.all(parameters);
      }
      statement.run(parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}
