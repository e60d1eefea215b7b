import type {SqlDriver, SqlRow} from '@db/SqlDriver';
import {open} from '@op-engineering/op-sqlite';

import {createDataDirectory, DATA_DIRECTORY} from './filePaths';

export async function openNativeSqlDriver(): Promise<SqlDriver> {
  await createDataDirectory();
  const database = open({name: 'spentiment.sqlite', location: DATA_DIRECTORY});
  return {
    async execute(sql, parameters) {
      const {rows} = await database.execute(sql, [...parameters]);
      return rows as SqlRow[];
    },
    close: () => database.closeAsync(),
  };
}
