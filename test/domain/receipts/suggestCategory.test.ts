import {BUILT_IN_CATEGORIES} from '@data/builtInLabels';
import {suggestCategory} from '@domain/receipts/suggestCategory';

const CATEGORIES = BUILT_IN_CATEGORIES.map(({id}) => ({id, archived: false}));

function buildEvidence(overrides) {
  return {
    printedMerchant: null,
    lines: [],
    recentCategoryIds: [],
    billCategoryId: null,
    ...overrides,
  };
}

it.each([
  ['GREEN MARKET', 'groceries'],
  ['GASOLINERA EL PINO', 'transport'],
  ['LINDEN-APOTHEKE', 'health'],
  ['CREPERIE DU PORT', 'dining'],
  ['ALBERGO BELVEDERE', 'travel'],
  ['LIVRARIA CENTRAL', 'shopping'],
])('suggests the category of the business type in %s', (printedMerchant, expectedId) => {
  expect(suggestCategory(buildEvidence({printedMerchant}), CATEGORIES)).toEqual({
    id: expectedId,
    reason: 'keywords',
  });
});

it('suggests a category from two item keywords', () => {
  const evidence = buildEvidence({lines: ['MILCH 1,19', 'KASE 2,49']});

  expect(suggestCategory(evidence, CATEGORIES).id).toBe('groceries');
});

it('suggests nothing from one item keyword', () => {
  expect(suggestCategory(buildEvidence({lines: ['Milk 1.19']}), CATEGORIES)).toBeNull();
});

it('ignores a keyword inside a longer word', () => {
  expect(suggestCategory(buildEvidence({printedMerchant: 'BARBER'}), CATEGORIES)).toBeNull();
});

it("prefers the merchant's most frequent category to keywords", () => {
  const evidence = buildEvidence({
    printedMerchant: 'GREEN MARKET',
    recentCategoryIds: ['coffee', 'dining', 'dining'],
  });

  expect(suggestCategory(evidence, CATEGORIES)).toEqual({id: 'dining', reason: 'history'});
});

it("prefers the bill's category to keywords", () => {
  const evidence = buildEvidence({printedMerchant: 'CITY GYM', billCategoryId: 'subscriptions'});

  expect(suggestCategory(evidence, CATEGORIES)).toEqual({id: 'subscriptions', reason: 'bill'});
});

it('uses keywords when the history holds only Other', () => {
  const evidence = buildEvidence({printedMerchant: 'GREEN MARKET', recentCategoryIds: ['other']});

  expect(suggestCategory(evidence, CATEGORIES).id).toBe('groceries');
});

it('does not suggest an archived category', () => {
  const evidence = buildEvidence({printedMerchant: 'GREEN MARKET'});

  expect(suggestCategory(evidence, [{id: 'groceries', archived: true}])).toBeNull();
});
