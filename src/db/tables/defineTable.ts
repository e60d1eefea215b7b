import type {Entity} from '@domain/types';

import type {SqlRow, SqlValue} from '../SqlDriver';

type ColumnName<Row> = keyof Row & string;

interface TableOptions<Row> {
  name: string;
  /** The fields of `Row` other than those of Entity. Each is stored in a column of that name. */
  columns: readonly ColumnName<Row>[];
  booleanColumns?: readonly ColumnName<Row>[];
  /** Columns that exist only for SQL, computed from the row on every save. */
  derivedColumns?: Record<string, (row: Row) => SqlValue>;
}

export interface Table<Row> {
  name: string;
  /** The comma-separated columns that `decodeRow` expects. */
  selectList: string;
  /** The columns of the values that `encodeRow` returns. */
  writtenColumns: readonly string[];
  encodeRow(row: Row): SqlValue[];
  decodeRow(sqlRow: SqlRow): Row;
}

export function toSqlValue(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
}

/** Describes how an entity maps to its table. */
export function defineTable<Row extends Entity>(options: TableOptions<Row>): Table<Row> {
  const {name, booleanColumns = [], derivedColumns = {}} = options;
  const columns: ColumnName<Row>[] = ['id', ...options.columns, 'updatedAt', 'syncState'];
  const booleanIndexes = booleanColumns.map(column => columns.indexOf(column));
  const deriveFunctions = Object.values(derivedColumns);
  return {
    name,
    selectList: columns.join(', '),
    writtenColumns: [...columns, ...Object.keys(derivedColumns)],
    encodeRow(row) {
      const values = columns.map(column => row[column] as SqlValue);
      for (const index of booleanIndexes) {
        values[index] = toSqlValue(values[index]);
      }
      return values.concat(deriveFunctions.map(deriveValue => deriveValue(row)));
    },
    decodeRow(sqlRow) {
      const row: Record<string, unknown> = sqlRow;
      for (const column of booleanColumns) {
        row[column] = sqlRow[column] === 1;
      }
      return row as Row;
    },
  };
}
