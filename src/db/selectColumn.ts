import type {SqlExecutor} from './connection';
import type {SqlValue} from './SqlDriver';

/** Returns the text in `columnName` of each row that `sql` selects. */
export async function selectColumn<ColumnName extends string>(
  executor: SqlExecutor,
  columnName: ColumnName,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<string[]> {
  const rows = await executor.selectAll<Record<ColumnName, string>>(sql, parameters);
  return rows.map(row => row[columnName]);
}
