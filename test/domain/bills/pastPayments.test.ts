import {findUnrecordedDueDate, selectLikelyPaymentIds} from '@domain/bills/pastPayments';

import {buildStoredBill} from '../../support/billBuilders';

const bill = buildStoredBill({expectedAmount: '15', nextDueDate: '2027-02-05'});

describe('selectLikelyPaymentIds', () => {
  it('selects the expense nearest to the expected amount for each occurrence', () => {
    const candidates = [
      {id: 'januaryPurchase', amount: '19', currency: 'USD', localDate: '2027-01-09'},
      {id: 'january', amount: '15', currency: 'USD', localDate: '2027-01-05'},
      {id: 'december', amount: '13', currency: 'USD', localDate: '2026-12-04'},
    ];

    expect(selectLikelyPaymentIds(candidates, bill)).toEqual(['january', 'december']);
  });

  it.each([
    ['far from the expected amount', {amount: '90'}],
    ['in another currency', {currency: 'EUR'}],
    ['that would settle the next due date', {localDate: '2027-01-30'}],
  ])('leaves out an expense %s', (_description, overrides) => {
    const candidate = {
      id: 'id',
      amount: '15',
      currency: 'USD',
      localDate: '2027-01-05',
      ...overrides,
    };

    expect(selectLikelyPaymentIds([candidate], bill)).toEqual([]);
  });
});

describe('findUnrecordedDueDate', () => {
  it('returns the latest past occurrence without a payment', () => {
    expect(findUnrecordedDueDate(bill, new Set(['2027-01-05']), '2027-01-21')).toBe('2026-12-05');
  });

  it('never returns a date after today', () => {
    expect(findUnrecordedDueDate(bill, new Set(), '2026-11-20')).toBe('2026-11-05');
  });
});
