import {openJournal} from '@useCases/openJournal';

import {JOURNAL_OPERATIONS} from '../../dev/operations/journalOperations';
import {READ_OPERATIONS} from '../../dev/operations/readOperations';
import {seedLargeJournal} from '../../dev/scenarios/largeJournal';
import {TEST_DATE} from '../support/builders';
import {createTestServices} from '../support/createTestServices';

const OPERATIONS = {
  ...READ_OPERATIONS,
  ...JOURNAL_OPERATIONS,
  openJournal: context => () => openJournal(context.services),
};
const DAILY_OPERATION_NAMES = [
  'openJournal',
  'loadToday',
  'loadInsights',
  'loadConnections',
  'loadBills',
  'loadBillDetails',
  'loadJournalMonth',
  'loadJournalDay',
  'listExpenses',
  'sumMonthByCategory',
  'loadMerchantSuggestions',
  'loadInbox',
  'loadHousehold',
  ...Object.keys(JOURNAL_OPERATIONS),
];
const HISTORY_TABLE_SCAN = /^SCAN (expenses|moodEntries|journalEntries|dailyTotals|tombstones)\b/;
const PARTIAL_INDEX = /USING .*INDEX expensesUnconverted/;

let services;

beforeAll(async () => {
  services = await createTestServices();
  await seedLargeJournal(services, {expenseCount: 1000, yearCount: 1});
});

/** A scan in index order that LIMIT ends is bounded. One that must be sorted first is not. */
async function hasUnboundedScan({sql, parameters}) {
  const plan = await services.database.driver.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return plan.some(({parent, detail}) => {
    const isSorted = plan.some(
      step => step.parent === parent && step.detail.includes('TEMP B-TREE'),
    );
    const isBounded = PARTIAL_INDEX.test(detail) || (sql.includes('LIMIT') && !isSorted);
    return HISTORY_TABLE_SCAN.test(detail) && !isBounded;
  });
}

async function listScanningStatements(runCall) {
  const {statements} = services.database;
  statements.length = 0;
  await runCall();
  const callStatements = [...statements];
  const scanFlags = await Promise.all(callStatements.map(hasUnboundedScan));
  return callStatements.filter((_statement, index) => scanFlags[index]).map(({sql}) => sql);
}

it.each(DAILY_OPERATION_NAMES)('%s scans no table that grows with the history', async name => {
  const runCall = await OPERATIONS[name]({services, today: TEST_DATE});

  expect(await listScanningStatements(runCall)).toEqual([]);
});

it('detects a statement that scans the expenses', async () => {
  const sql = "SELECT id FROM expenses WHERE note = 'x'";

  expect(await listScanningStatements(() => services.database.driver.execute(sql))).toEqual([sql]);
});
