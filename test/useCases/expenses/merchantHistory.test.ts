import {loadMerchantSuggestions} from '@useCases/expenses/loadMerchantSuggestions';
import {saveSpendingKind} from '@useCases/labels/saveSpendingKind';
import {loadToday} from '@useCases/today/loadToday';

import {addExpenses, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Adds one expense at Café for each of `kindIds`, oldest first. */
function addCafeExpenses(kindIds) {
  return addExpenses(
    services,
    kindIds.map((kindId, index) => ({
      merchant: 'Café',
      kindId,
      localDate: `2027-01-0${index + 1}`,
    })),
  );
}

it('suggests a kind that 3 of the last 5 expenses have', async () => {
  await addCafeExpenses(['treat', 'need', 'treat', null, 'treat']);

  expect((await loadMerchantSuggestions(services, ' CAFE ')).labelIds.kindId).toBe('treat');
});

it('ignores the sixth latest expense', async () => {
  await addCafeExpenses(['treat', 'treat', 'need', 'treat', null, 'want']);

  expect((await loadMerchantSuggestions(services, 'Café')).labelIds.kindId).toBeNull();
});

it('completes a prefix with each merchant once, latest first', async () => {
  await addExpenses(services, [
    {merchant: 'cafe', localDate: '2027-01-01'},
    {merchant: 'Canteen', localDate: '2027-01-02'},
    {merchant: 'Café', localDate: '2027-01-03'},
    {merchant: 'Metro', localDate: '2027-01-04'},
  ]);

  expect((await loadMerchantSuggestions(services, 'ca')).completions).toEqual(['Café', 'Canteen']);
});

it('offers to repeat only a purchase that recurs with the same amount', async () => {
  await addExpenses(services, [
    {merchant: 'Metro', amount: '2.90'},
    {merchant: 'Metro', amount: '2.90'},
    {merchant: 'Market', amount: '20.00'},
    {merchant: 'Market', amount: '31.00'},
  ]);

  expect((await loadToday(services, TEST_DATE)).frequentPurchases).toMatchObject([
    {merchant: 'Metro', amount: '2.90'},
  ]);
});

it('repeats a purchase without its archived kind', async () => {
  await addCafeExpenses(['treat', 'treat']);

  await saveSpendingKind(services, {id: 'treat', name: 'Treat', archived: true});

  expect((await loadToday(services, TEST_DATE)).frequentPurchases).toMatchObject([{kindId: null}]);
});
