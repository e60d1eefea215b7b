export const BACKUP_STATEMENTS = [
  // A tombstone holds no content. It keeps an older archive from bringing a deleted row back.
  `CREATE TABLE tombstones (
    tableName TEXT NOT NULL,
    id TEXT NOT NULL,
    deletedAt TEXT NOT NULL,
    syncState TEXT NOT NULL,
    PRIMARY KEY (tableName, id)
  ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX tombstonesPendingChanges ON tombstones (tableName, deletedAt) WHERE syncState <> 'clean'",
  // The exported and imported states of each journal entry. They tell an edit of a text from a
  // text that was written independently on another phone.
  `CREATE TABLE journalVersions (
    id TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (id, updatedAt)
  ) STRICT, WITHOUT ROWID`,
  'CREATE TABLE metadata (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID',
];
