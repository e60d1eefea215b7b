import {openNodeSqlDriver} from '../../dev/node/nodeSqlDriver';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|CREATE|DROP)/;

/** Real SQLite in memory. It records each statement and rejects the selected ones. */
export async function createFakeDatabase() {
  const sqlite = await openNodeSqlDriver();
  const statements = [];
  let shouldReject = _sql => false;

  return {
    statements,
    driver: {
      close: sqlite.close,
      async execute(sql, parameters = []) {
        statements.push({sql, parameters});
        if (shouldReject(sql)) {
          throw new Error('SQLITE_IOERR, injected by the test');
        }
        return sqlite.execute(sql, parameters);
      },
    },
    /** Accepts `acceptedWriteCount` more writes, then rejects every write. */
    rejectWrites(acceptedWriteCount = 0) {
      let writeCount = 0;
      shouldReject = sql => WRITE_STATEMENT.test(sql) && ++writeCount > acceptedWriteCount;
    },
    rejectCommits() {
      shouldReject = sql => sql === 'COMMIT';
    },
    rejectAllStatements() {
      shouldReject = () => true;
    },
    acceptAllStatements() {
      shouldReject = () => false;
    },
  };
}
