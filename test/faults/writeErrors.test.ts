import {createBulkOperations} from '../../dev/operations/bulkOperations';
import {JOURNAL_OPERATIONS} from '../../dev/operations/journalOperations';
import {SETTINGS_OPERATIONS} from '../../dev/operations/settingsOperations';
import {readStoredState} from '../support/backupBuilders';
import {addExpenses, addMood, TEST_DATE} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {buildStatement} from '../support/csvBuilders';
import {readStateAfterEachRejectedWrite} from '../support/writeFaults';

const CSV_TEXT = buildStatement(
  '2026-10-01,Rent,-900.00,Housing,Current',
  '2026-11-01,Rent,-900.00,Housing,Current',
  '2026-12-01,Rent,-900.00,Housing,Current',
  '2026-12-14,Vet,-60.00,Pets,Visa',
);
const WRITE_OPERATIONS = {
  ...JOURNAL_OPERATIONS,
  ...SETTINGS_OPERATIONS,
  ...createBulkOperations(CSV_TEXT),
};

it.each(Object.entries(WRITE_OPERATIONS))(
  '%s changes nothing when any of its writes is rejected',
  async (_name, operation) => {
    const services = await createTestServices();
    await addMood(services, 'calm');
    await addExpenses(services, [{localDate: '2027-01-02'}, {currency: 'EUR'}]);
    const runCall = await operation({services, today: TEST_DATE});
    const initialState = await readStoredState(services);

    const states = await readStateAfterEachRejectedWrite(services, runCall);

    expect(states).not.toHaveLength(0);
    expect(states).toEqual(states.map(() => initialState));
  },
);
