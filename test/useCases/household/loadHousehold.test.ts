import {exportSummary} from '@useCases/household/exportSummary';
import {loadHousehold} from '@useCases/household/loadHousehold';
import {loadOwnSummary} from '@useCases/household/loadOwnSummary';

import {cloneJournal} from '../../support/backupBuilders';
import {addExpense, setCachedRate} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {
  exportSummaryText,
  importSummaryText,
  saveSelection,
  TEST_MONTH,
} from '../../support/householdBuilders';

async function readTransfers(services) {
  return (await loadHousehold(services, TEST_MONTH)).settlement.transfers;
}

async function readSharingStatus(services) {
  return (await loadHousehold(services, TEST_MONTH)).sharingStatus;
}

describe('two journals with different home currencies and rate tables', () => {
  let usdServices;
  let eurServices;

  beforeEach(async () => {
    usdServices = await createTestServices();
    await setCachedRate(usdServices, 'EUR', '0.5');
    await saveSelection(usdServices);
    await addExpense(usdServices, {categoryId: 'groceries', amount: '300.00'});
    await addExpense(usdServices, {categoryId: 'shopping', amount: '999.00'});

    eurServices = await createTestServices({settings: {homeCurrency: 'EUR'}});
    await setCachedRate(eurServices, 'EUR', '0.9');
    await saveSelection(eurServices);
    await addExpense(eurServices, {categoryId: 'groceries', amount: '90.00', currency: 'EUR'});

    await importSummaryText(eurServices, await exportSummaryText(usdServices));
    await importSummaryText(usdServices, await exportSummaryText(eurServices));
  });

  it('show the same transfer, each in its home currency', async () => {
    expect(await readTransfers(usdServices)).toMatchObject([{payee: {isOwn: true}, amount: '100'}]);
    expect(await readTransfers(eurServices)).toMatchObject([{payer: {isOwn: true}, amount: '90'}]);
  });

  it('keep the sender id, name, selection and summaries after a backup and restore', async () => {
    const {senderId} = (await loadOwnSummary(usdServices, TEST_MONTH)).summary;

    const restoredServices = await cloneJournal(usdServices);

    expect(await readTransfers(restoredServices)).toMatchObject([
      {payee: {senderId, senderName: 'Housemate'}, amount: '100'},
    ]);
  });

  it('keep the transfer after a rate change', async () => {
    await setCachedRate(eurServices, 'EUR', '0.7');

    expect(await readTransfers(eurServices)).toMatchObject([{amount: '90'}]);
  });
});

describe('sharingStatus', () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices();
    await saveSelection(services);
    await addExpense(services, {categoryId: 'groceries'});
  });

  it('is noSelection in a new journal', async () => {
    expect(await readSharingStatus(await createTestServices())).toBe('noSelection');
  });

  it('is notShared after a cancelled share', async () => {
    const {summary} = await loadOwnSummary(services, TEST_MONTH);
    services.fileTransfer.shareFile.mockResolvedValue('cancelled');

    await exportSummary(services, {summary, method: 'shareFile'});

    expect(await readSharingStatus(services)).toBe('notShared');
  });

  it('is upToDate after a share', async () => {
    await exportSummaryText(services);

    expect(await readSharingStatus(services)).toBe('upToDate');
  });

  it('is outdated after a new expense in a selected category', async () => {
    await exportSummaryText(services);

    await addExpense(services, {categoryId: 'groceries'});

    expect(await readSharingStatus(services)).toBe('outdated');
  });
});
