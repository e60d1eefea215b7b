import {matchBill} from '@domain/receipts/matchBill';

import {buildStoredBill} from '../../support/billBuilders';

const WATER_BILL = buildStoredBill({name: 'Water', expectedAmount: '45.00'});

function buildEvidence(overrides = {}) {
  return {
    printedMerchant: 'CITY WATER',
    lines: [],
    total: '48.10',
    printedCurrency: null,
    recentBillIds: [],
    ...overrides,
  };
}

it.each([
  ['the merchant names it', {}],
  ['a heading names it', {printedMerchant: 'AQUA', lines: ['AQUA', 'Your water bill']}],
  [
    'the merchant was paid for it before',
    {printedMerchant: 'AQUA', recentBillIds: [WATER_BILL.id]},
  ],
  [
    'an item names it and the total is exact',
    {printedMerchant: 'POST OFFICE', lines: ['Water 45.00'], total: '45.00'},
  ],
])('matches a bill when %s', (_description, overrides) => {
  expect(matchBill(buildEvidence(overrides), [WATER_BILL])).toBe(WATER_BILL);
});

it.each([
  ['only the total is equal', {printedMerchant: 'GREEN MARKET', total: '45.00'}],
  ['only an item names it', {printedMerchant: 'GREEN MARKET', lines: ['Water 1.20']}],
  ['only the address names it', {printedMerchant: 'GREEN MARKET', lines: ['12 Water Street']}],
  ['the total is far from its amount', {total: '4.50'}],
  ['the receipt is in another currency', {printedCurrency: 'EUR'}],
])('does not match a bill when %s', (_description, overrides) => {
  expect(matchBill(buildEvidence(overrides), [WATER_BILL])).toBeNull();
});

it('does not match an inactive bill', () => {
  expect(matchBill(buildEvidence(), [{...WATER_BILL, active: false}])).toBeNull();
});

it('selects the bill with the closest amount', () => {
  const closerBill = buildStoredBill({name: 'City Water', expectedAmount: '48.00'});

  expect(matchBill(buildEvidence(), [WATER_BILL, closerBill])).toBe(closerBill);
});
