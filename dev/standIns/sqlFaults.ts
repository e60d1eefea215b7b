import {MIGRATIONS} from '@db/migrations';
import type {SqlDriver} from '@db/SqlDriver';

import {getUrlParameter} from '../urlParameters';

const SLOW_READ_DELAY_MS = 60_000;

/** Applies `?writes=error`, `?reads=error` and `?reads=slow` to `driver`. */
export function injectUrlFaults(driver: SqlDriver): SqlDriver {
  /** Migrations are exempt, so that the app opens and its forms can be tried. */
  async function isMigrated() {
    const [row] = await driver.execute('PRAGMA user_version', []);
    return row?.user_version === MIGRATIONS.length;
  }

  return {
    close: driver.close,
    async execute(sql, parameters) {
      const isWrite = /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
      const readFault = /^\s*(SELECT|WITH)/.test(sql) ? getUrlParameter('reads') : null;
      if (
        readFault === 'error' ||
        (isWrite && getUrlParameter('writes') === 'error' && (await isMigrated()))
      ) {
        throw new Error('SQLITE_IOERR, injected by a URL parameter');
      }
      if (readFault === 'slow') {
        await new Promise(resolve => setTimeout(resolve, SLOW_READ_DELAY_MS));
      }
      return driver.execute(sql, parameters);
    },
  };
}
