import {BUILT_IN_CATEGORIES, BUILT_IN_KINDS} from '@data/builtInLabels';
import usdRates from '@data/usdRates.json';
import {EPOCH_TIMESTAMP} from '@domain/entity';

import type {SqlExecutor} from '../connection';

/** The rows have the epoch as `updatedAt`, so any edit in an imported archive wins over them. */
export async function insertBuiltInRows(executor: SqlExecutor): Promise<void> {
  await executor.execute(
    `INSERT INTO categories (id, name, icon, color, isDefault, archived, updatedAt, syncState)
    SELECT value ->> 'id', value ->> 'name', value ->> 'icon', value ->> 'color', 1, 0, ?, 'clean'
    FROM json_each(?)`,
    [EPOCH_TIMESTAMP, JSON.stringify(BUILT_IN_CATEGORIES)],
  );
  await executor.execute(
    `INSERT INTO spendingKinds (id, name, archived, updatedAt, syncState)
    SELECT value ->> 'id', value ->> 'name', 0, ?, 'clean' FROM json_each(?)`,
    [EPOCH_TIMESTAMP, JSON.stringify(BUILT_IN_KINDS)],
  );
  await executor.execute(
    `INSERT INTO exchangeRates (id, base, currency, rate, fetchedAt, manual, updatedAt, syncState)
    SELECT key, 'USD', key, value, ?, 0, ?, 'clean' FROM json_each(?)`,
    [new Date(usdRates.date).toISOString(), EPOCH_TIMESTAMP, JSON.stringify(usdRates.rates)],
  );
}
