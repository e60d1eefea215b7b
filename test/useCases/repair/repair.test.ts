import {saveJournalText} from '@useCases/journal/editJournalEntry';
import {refreshRates} from '@useCases/rates/bundledRates';
import {removeRate} from '@useCases/rates/editRates';
import {findRepairIssues} from '@useCases/repair/findRepairIssues';
import {loadDataStatus} from '@useCases/repair/loadDataStatus';
import {fixRepairIssue, setRepairIssueStatus} from '@useCases/repair/resolveRepairIssue';

import {addExpense, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {
  addExpenseWithLinks,
  addPayWithSource,
  addUnconvertedExpense,
  reloadExpense,
} from '../../support/settingsBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function listOpenFindings(kind) {
  const {openFindings} = await findRepairIssues(services);
  return openFindings.filter(finding => finding.kind === kind);
}

async function fixFirstFinding(kind) {
  const [finding] = await listOpenFindings(kind);
  await fixRepairIssue(services, finding);
}

async function ignoreFirstFinding(kind) {
  const [finding] = await listOpenFindings(kind);
  await setRepairIssueStatus(services, {finding, status: 'ignored'});
  return finding;
}

it('finds nothing in a new journal', async () => {
  expect(await findRepairIssues(services)).toEqual({openFindings: [], ignoredFindings: []});
});

describe('duplicate sources', () => {
  beforeEach(async () => {
    await addPayWithSource(services, 'Visa', {id: 'b'});
    await addPayWithSource(services, 'visa ', {id: 'a', archived: true});
  });

  it('have a deterministic id', async () => {
    expect(await listOpenFindings('duplicateSource')).toMatchObject([
      {id: 'duplicateSource:a', refIds: 'a,b'},
    ]);
  });

  it('merge into the lowest id, under the name of the first active source', async () => {
    await fixFirstFinding('duplicateSource');

    expect(await services.repository.payWithSources.listAll()).toMatchObject([
      {id: 'a', name: 'Visa', archived: false},
    ]);
  });

  it('merge one name at a time', async () => {
    await addPayWithSource(services, 'Débito');
    await addPayWithSource(services, 'debito');

    await fixFirstFinding('duplicateSource');

    expect(await listOpenFindings('duplicateSource')).toMatchObject([{name: 'Débito'}]);
  });

  it('keep one source after a repeated fix', async () => {
    const [finding] = await listOpenFindings('duplicateSource');

    await Promise.all([fixRepairIssue(services, finding), fixRepairIssue(services, finding)]);

    expect(await services.repository.payWithSources.listAll()).toHaveLength(1);
  });

  it('stay ignored in a later run', async () => {
    const finding = await ignoreFirstFinding('duplicateSource');

    expect(await findRepairIssues(services)).toMatchObject({ignoredFindings: [finding]});
  });

  it('reopen when a third duplicate appears', async () => {
    await ignoreFirstFinding('duplicateSource');

    await addPayWithSource(services, 'VISA');

    expect(await listOpenFindings('duplicateSource')).toMatchObject([{sourceCount: 3}]);
  });
});

describe('orphan links', () => {
  it('are reported once for each link field', async () => {
    await addExpenseWithLinks(services, {billId: 'missing-1', journalEntryId: 'missing-2'});
    await addExpenseWithLinks(services, {billId: 'missing-3'});

    expect(await listOpenFindings('orphanLink')).toMatchObject([
      {id: 'orphanLink:billId', expenseCount: 2},
      {id: 'orphanLink:journalEntryId', expenseCount: 1},
    ]);
  });

  it('are cleared without losing billDueDate', async () => {
    const expense = await addExpenseWithLinks(services, {
      billId: 'missing',
      billDueDate: '2027-01-20',
    });

    await fixFirstFinding('orphanLink');

    expect(await reloadExpense(services, expense)).toMatchObject({
      billId: null,
      billDueDate: '2027-01-20',
    });
  });

  it('are cleared without changing a valid link', async () => {
    await saveJournalText(services, {date: TEST_DATE, text: 'A quiet day.'});
    const linkedExpense = await addExpense(services);
    await addExpenseWithLinks(services, {journalEntryId: 'missing'});

    await fixFirstFinding('orphanLink');

    expect(await reloadExpense(services, linkedExpense)).toEqual(linkedExpense);
  });
});

describe('a missing rate', () => {
  it('is reported once for each currency', async () => {
    await addUnconvertedExpense(services);
    await addUnconvertedExpense(services);

    expect(await listOpenFindings('missingRate')).toMatchObject([
      {id: 'missingRate:JPY', expenseCount: 2},
    ]);
  });

  it('is not reported when every expense is converted', async () => {
    await addExpense(services, {amount: '1500', currency: 'JPY'});

    await removeRate(services, 'JPY');

    expect(await listOpenFindings('missingRate')).toEqual([]);
  });

  it('stays ignored after another expense', async () => {
    await addUnconvertedExpense(services);
    await ignoreFirstFinding('missingRate');

    services.clock.setTime('2027-01-22T09:00');
    await addUnconvertedExpense(services);

    expect(await listOpenFindings('missingRate')).toEqual([]);
  });

  it('reopens when the rate was entered and is missing again', async () => {
    await addUnconvertedExpense(services);
    await ignoreFirstFinding('missingRate');
    await refreshRates(services);

    await addUnconvertedExpense(services);

    expect(await listOpenFindings('missingRate')).toHaveLength(1);
  });
});

describe('pending changes', () => {
  beforeEach(async () => {
    await addExpense(services);
    await ignoreFirstFinding('pendingChange');
  });

  it('do not count the stored status of an issue', async () => {
    expect(await loadDataStatus(services)).toMatchObject({pendingChangeCount: 1});
  });

  it('stay ignored after another change', async () => {
    await addExpense(services);

    expect(await listOpenFindings('pendingChange')).toEqual([]);
  });

  it('reopen after the next backup', async () => {
    await services.repository.metadata.saveValue('lastBackupAt', '2027-01-22T09:00:00.000Z');

    expect(await listOpenFindings('pendingChange')).toHaveLength(1);
  });
});
