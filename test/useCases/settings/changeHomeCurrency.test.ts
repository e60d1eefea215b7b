import {AppError} from '@domain/AppError';
import {openJournal} from '@useCases/openJournal';
import {removeRate, saveManualRate} from '@useCases/rates/editRates';
import {loadDataStatus} from '@useCases/repair/loadDataStatus';
import {changeHomeCurrency} from '@useCases/settings/changeHomeCurrency';
import {loadSettings, updateSettings} from '@useCases/settings/settings';

import {addExpense} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {reloadExpense} from '../../support/settingsBuilders';

let services;
let expense;

beforeEach(async () => {
  services = await createTestServices();
  await saveManualRate(services, {currency: 'EUR', rate: '0.9'});
  expense = await addExpense(services, {amount: '9.00', currency: 'EUR'});
});

async function expectRejectionWithoutChange(change) {
  await expect(changeHomeCurrency(services, change)).rejects.toThrow();
  expect(await loadSettings(services)).toMatchObject({homeCurrency: 'USD'});
  expect(await reloadExpense(services, expense)).toEqual(expense);
}

it('stores the setting', async () => {
  await changeHomeCurrency(services, {homeCurrency: 'EUR'});

  expect(await loadSettings(services)).toMatchObject({homeCurrency: 'EUR'});
});

it('converts 9 EUR from 10.00 USD to 9.00 EUR', async () => {
  await changeHomeCurrency(services, {homeCurrency: 'EUR'});

  expect(await reloadExpense(services, expense)).toMatchObject({
    homeAmount: '9.00',
    homeCurrency: 'EUR',
  });
});

it('restores 10.00 USD on returning, even after a rate edit', async () => {
  await changeHomeCurrency(services, {homeCurrency: 'EUR'});
  await saveManualRate(services, {currency: 'EUR', rate: '0.8'});

  await changeHomeCurrency(services, {homeCurrency: 'USD'});

  expect(await reloadExpense(services, expense)).toEqual({...expense, homeAmount: '10.00'});
});

it('reports a missing rate for a home currency that has none', async () => {
  await removeRate(services, 'JPY');

  await changeHomeCurrency(services, {homeCurrency: 'JPY'});

  expect(await loadDataStatus(services)).toMatchObject({
    missingRateFindings: [{currency: 'JPY', expenseCount: 1}],
  });
});

it('completes at start-up a change that was interrupted before the commit', async () => {
  await updateSettings(services, {homeCurrency: 'EUR'});

  await openJournal(services);

  expect(await reloadExpense(services, expense)).toMatchObject({homeAmount: '9.00'});
});

describe('changes nothing', () => {
  it('when a database write is rejected', async () => {
    services.database.rejectWrites();

    await expectRejectionWithoutChange({homeCurrency: 'EUR'});
  });

  it('when the settings write is rejected', async () => {
    jest.spyOn(services.settingsStorage, 'updateSettings').mockRejectedValue(new Error('ENOSPC'));

    await expectRejectionWithoutChange({homeCurrency: 'EUR'});
  });

  it('when the commit is rejected', async () => {
    services.database.rejectCommits();

    await expectRejectionWithoutChange({homeCurrency: 'EUR'});
  });

  it('when the user cancels', async () => {
    const reportProgress = () => Promise.reject(new AppError('cancelled', 'Cancelled by the test'));

    await expectRejectionWithoutChange({homeCurrency: 'EUR', reportProgress});
  });

  it('when a homeAmount would exceed the limit', async () => {
    await addExpense(services, {amount: '1000000000'});

    await expectRejectionWithoutChange({homeCurrency: 'VND'});
  });
});
