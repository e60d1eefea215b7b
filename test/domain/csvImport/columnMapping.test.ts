import {assignColumn} from '@domain/csvImport/columnMapping';

it('unmaps the field that had the column', () => {
  expect(assignColumn({date: 0, note: 1}, 'merchant', 1)).toEqual({
    date: 0,
    note: null,
    merchant: 1,
  });
});

it('unmaps outflow and inflow when one amount column is chosen', () => {
  expect(assignColumn({outflow: 1, inflow: 2}, 'amount', 3)).toEqual({
    amount: 3,
    outflow: null,
    inflow: null,
  });
});
