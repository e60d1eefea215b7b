export const BACKUP_STATEMENTS = [
  // A tombstone holds no content. It keeps an older archive from bringing a deleted row back.
  `CREATE TABLE tombstones (
    tableName TEXT NOT NULL,
    id TEXT NOT NULL,
    deletedAt TEXT NOT NULL,
    syncState TEXT NOT NULL,
    PRIMARY KEY (tableName, id)
  ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX tombstonesPendingChanges ON tombstones (deletedAt) WHERE syncState = 'pending'",
  'CREATE TABLE metadata (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID',
];
