export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One open SQLite connection. The caller never has two calls in progress at once. */
export interface SqlDriver {
  /** Runs one statement with positional `?` parameters. Returns `[]` when it yields no rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export type OpenSqlDriver = () => Promise<SqlDriver>;
