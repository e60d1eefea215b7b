import {readStoredState} from './backupBuilders';

/** Rejects the first write of the call, then the second, and so on until the call resolves. */
export async function readStateAfterEachRejectedWrite(services, runCall) {
  const states = [];
  while (true) {
    services.database.rejectWrites(states.length);
    const [{status, reason}] = await Promise.allSettled([runCall()]);
    if (status === 'fulfilled') {
      return states;
    }
    expect(reason.message).toContain('SQLITE_IOERR');
    states.push(await readStoredState(services));
  }
}
