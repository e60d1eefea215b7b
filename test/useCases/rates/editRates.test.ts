import usdRates from '@data/usdRates.json';
import {refreshRates, restoreBundledRate} from '@useCases/rates/bundledRates';
import {removeRate, saveManualRate} from '@useCases/rates/editRates';
import {listCurrencyRates} from '@useCases/rates/listCurrencyRates';
import {loadRateTable} from '@useCases/rates/loadRateTable';
import {loadDataStatus} from '@useCases/repair/loadDataStatus';
import {changeHomeCurrency} from '@useCases/settings/changeHomeCurrency';

import {addExpense, setCachedRate} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {addUnconvertedExpense, reloadExpense} from '../../support/settingsBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('saveManualRate', () => {
  it('fills in the empty homeAmounts', async () => {
    const expense = await addUnconvertedExpense(services);

    await saveManualRate(services, {currency: 'JPY', rate: '150'});

    expect(await reloadExpense(services, expense)).toMatchObject({
      homeAmount: '10.00',
      usdRate: '150',
    });
  });

  it('adds the omitted expense to the total', async () => {
    await changeHomeCurrency(services, {homeCurrency: 'RON'});
    await saveManualRate(services, {currency: 'RON', rate: '4.5'});
    await removeRate(services, 'EUR');
    await addExpense(services, {amount: '5.00', currency: 'RON'});
    await addExpense(services, {amount: '100.00', currency: 'EUR'});
    expect(await services.repository.totals.sumMatching({})).toMatchObject({
      total: '5',
      unconvertedCount: 1,
    });

    await saveManualRate(services, {currency: 'EUR', rate: '0.9'});

    expect(await services.repository.totals.sumMatching({})).toMatchObject({
      total: '505',
      unconvertedCount: 0,
    });
  });

  it('does not alter a converted expense', async () => {
    await saveManualRate(services, {currency: 'EUR', rate: '0.9'});
    const expense = await addExpense(services, {amount: '9.00', currency: 'EUR'});

    await saveManualRate(services, {currency: 'EUR', rate: '0.8'});

    expect(await reloadExpense(services, expense)).toMatchObject({homeAmount: '10.00'});
  });

  it('stores no rate that makes a homeAmount exceed the limit', async () => {
    await addUnconvertedExpense(services, {amount: '1000000000'});

    await expect(
      saveManualRate(services, {currency: 'JPY', rate: '0.00001'}),
    ).rejects.toMatchObject({code: 'homeAmountTooLarge'});

    expect(await services.repository.exchangeRates.findById('JPY')).toBeNull();
  });

  it.each([
    ['USD', '2', 'rateFixed'],
    ['EUR', '0', 'rateOutOfRange'],
  ])('rejects %s at %s with %s', async (currency, rate, code) => {
    await expect(saveManualRate(services, {currency, rate})).rejects.toMatchObject({code});
  });
});

describe('removeRate', () => {
  it('keeps the currency listed without a rate', async () => {
    await removeRate(services, 'JPY');

    expect(await listCurrencyRates(services)).toContainEqual({
      currency: 'JPY',
      rate: null,
      isManual: false,
      isInUse: false,
    });
  });

  it('rejects USD', async () => {
    await expect(removeRate(services, 'USD')).rejects.toMatchObject({code: 'rateFixed'});
  });
});

describe('refreshRates', () => {
  it('keeps a manual rate', async () => {
    await saveManualRate(services, {currency: 'EUR', rate: '0.5'});

    await refreshRates(services);

    expect(await loadRateTable(services)).toMatchObject({EUR: '0.5'});
  });

  it('replaces a rate from an earlier bundled table', async () => {
    await setCachedRate(services, 'EUR', '0.5');

    await refreshRates(services);

    expect(await loadRateTable(services)).toEqual(usdRates.rates);
  });

  it('converts the expenses of a removed rate', async () => {
    await addUnconvertedExpense(services);

    await refreshRates(services);

    expect(await services.repository.totals.sumMatching({})).toMatchObject({unconvertedCount: 0});
  });

  it('records its time', async () => {
    await refreshRates(services);

    expect(await loadDataStatus(services)).toMatchObject({
      lastRateRefreshAt: services.clock.now().toISOString(),
    });
  });

  it('raises no pending change when no rate differs', async () => {
    await refreshRates(services);

    expect(await loadDataStatus(services)).toMatchObject({pendingChangeCount: 0});
  });
});

it('restoreBundledRate replaces only the given manual rate', async () => {
  await saveManualRate(services, {currency: 'EUR', rate: '0.5'});
  await saveManualRate(services, {currency: 'GBP', rate: '0.4'});

  await restoreBundledRate(services, 'EUR');

  expect(await loadRateTable(services)).toMatchObject({EUR: usdRates.rates.EUR, GBP: '0.4'});
});
