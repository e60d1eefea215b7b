import type {SqlDriver, SqlRow} from '@db/SqlDriver';
import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import {get as getStoredValue, set as setStoredValue} from 'idb-keyval';

const SQLITE_MODULE_URL = '/vendor/sqlite/sqlite3.mjs';
const DATABASE_PATH = '/spentiment.sqlite';

/** Opens SQLite in memory. When `isPersistent`, each write ends with a copy to IndexedDB. */
export async function openWasmSqlDriver({
  isPersistent,
}: {
  isPersistent: boolean;
}): Promise<SqlDriver> {
  const sqliteModule: {default: typeof initializeSqlite} = await import(
    /* @metro-ignore */ SQLITE_MODULE_URL
  );
  const {capi, oo1} = await sqliteModule.default();
  const storedBytes = isPersistent ? await getStoredValue<Uint8Array>(DATABASE_PATH) : undefined;
  if (storedBytes) {
    capi.sqlite3_js_posix_create_file(DATABASE_PATH, storedBytes);
  }
  const database = new oo1.DB(DATABASE_PATH);
  let isInTransaction = false;

  return {
    async execute(sql, parameters) {
      const rows = database.selectObjects(sql, parameters.length > 0 ? [...parameters] : undefined);
      isInTransaction =
        sql.startsWith('BEGIN') || (isInTransaction && !/^(COMMIT|ROLLBACK)$/.test(sql));
      if (isPersistent && !isInTransaction && !/^\s*(SELECT|WITH|PRAGMA)/.test(sql)) {
        await setStoredValue(DATABASE_PATH, capi.sqlite3_js_db_export(database));
      }
      return rows.map(row => ({...row}) as SqlRow);
    },
    close: async () => database.close(),
  };
}
