import {createNotFoundError} from '@domain/entity';
import type {Entity} from '@domain/types';

import type {SqlExecutor} from '../connection';
import type {SqlRow, SqlValue} from '../SqlDriver';
import {EDIT_STAMP, JSON_LIST, LATER_TIMESTAMP} from '../sqlFragments';
import {type Table, toSqlValue} from '../tables/defineTable';

/** Keeps a statement of the widest table below SQLite's limit of 32,766 parameters. */
const SAVE_BATCH_ROW_COUNT = 500;

/** Returns the rows of `table` selected by `clauses`, the SQL that follows `FROM table`. */
export async function selectRows<Row>(
  executor: SqlExecutor,
  table: Table<Row>,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Row[]> {
  const sql = `SELECT ${table.selectList} FROM ${table.name} ${clauses}`;
  const sqlRows = await executor.selectAll<SqlRow>(sql, parameters);
  return sqlRows.map(table.decodeRow);
}

function buildUpsertSql<Row>({name, writtenColumns}: Table<Row>, rowCount: number): string {
  const placeholders = `(${writtenColumns.map(() => '?').join(', ')})`;
  const assignments = writtenColumns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  return `INSERT INTO ${name} (${writtenColumns.join(', ')})
    VALUES ${Array(rowCount).fill(placeholders).join(', ')}
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

/** The queries that every user-editable table has. */
export function createEntityQueries<Row extends Entity>(executor: SqlExecutor, table: Table<Row>) {
  async function findById(id: string): Promise<Row | null> {
    const [row] = await selectRows(executor, table, 'WHERE id = ?', [id]);
    return row ?? null;
  }

  /** Inserts or replaces `rows` as given; the caller sets `updatedAt` and `syncState`. */
  async function saveAll(rows: readonly Row[]): Promise<void> {
    for (let offset = 0; offset < rows.length; offset += SAVE_BATCH_ROW_COUNT) {
      const batch = rows.slice(offset, offset + SAVE_BATCH_ROW_COUNT);
      const parameters = ([] as SqlValue[]).concat(...batch.map(table.encodeRow));
      await executor.execute(buildUpsertSql(table, batch.length), parameters);
    }
  }

  return {
    findById,
    saveAll,
    save: (row: Row) => saveAll([row]),

    /** Rejects with AppError `notFound` when no row has `id`. */
    async getById(id: string): Promise<Row> {
      const row = await findById(id);
      if (!row) {
        throw createNotFoundError(table.name, id);
      }
      return row;
    },

    /** Returns true when a row has `id`, or had it before it was deleted. */
    async isIdUsed(id: string): Promise<boolean> {
      const row = await executor.selectFirst(
        `SELECT 1 FROM ${table.name} WHERE id = ?
        UNION ALL SELECT 1 FROM tombstones WHERE tableName = ? AND id = ?`,
        [id, table.name, id],
      );
      return row !== null;
    },

    /** Returns every row in insertion order. Only for tables that do not grow with history. */
    listAll: () => selectRows(executor, table, 'ORDER BY rowid'),

    listByIds: (ids: readonly string[]) =>
      selectRows(executor, table, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]),

    /**
     * Applies `changes` to the rows whose fields equal `criteria`, and marks them edited at `now`.
     * Derived columns are not recomputed, so `changes` must not hold their source fields.
     */
    async updateMatching(criteria: Partial<Row>, changes: Partial<Row>, now: Date): Promise<void> {
      const assignments = Object.keys(changes).map(column => `${column} = ?`);
      // SQLite uses a partial index for `=`, but not for `IS`.
      const conditions = Object.entries(criteria).map(
        ([column, value]) => `${column} ${value === null ? 'IS' : '='} ?`,
      );
      await executor.execute(
        `UPDATE ${table.name}
        SET ${assignments.join(', ')}, ${EDIT_STAMP}
        WHERE ${conditions.join(' AND ')}`,
        [...Object.values(changes), now.toISOString(), ...Object.values(criteria)].map(toSqlValue),
      );
    },

    /** Deletes the rows and leaves a tombstone for each. Requires a transaction. */
    async deleteByIds(ids: readonly string[], now: Date): Promise<void> {
      const idList = JSON.stringify(ids);
      await executor.execute(
        `INSERT OR REPLACE INTO tombstones (tableName, id, deletedAt, syncState)
        SELECT ?, id, ${LATER_TIMESTAMP}, 'pending' FROM ${table.name} WHERE id IN ${JSON_LIST}`,
        [table.name, now.toISOString(), idList],
      );
      await executor.execute(`DELETE FROM ${table.name} WHERE id IN ${JSON_LIST}`, [idList]);
    },
  };
}
