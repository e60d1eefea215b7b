/** Returns the statements that create a user-editable table with `columns` added. */
export function buildEntityTableStatements(tableName: string, columns: string): string[] {
  return [
    `CREATE TABLE ${tableName} (
      id TEXT NOT NULL PRIMARY KEY,
      updatedAt TEXT NOT NULL,
      syncState TEXT NOT NULL,
      ${columns}
    ) STRICT`,
    `CREATE INDEX ${tableName}PendingChanges ON ${tableName} (updatedAt) WHERE syncState <> 'clean'`,
    `CREATE TRIGGER ${tableName}ClearTombstone AFTER INSERT ON ${tableName} BEGIN
      DELETE FROM tombstones WHERE tableName = '${tableName}' AND id = NEW.id;
    END`,
  ];
}
