import {findPrintedCurrency} from '@domain/receipts/printedCurrency';

it.each([
  ['SUMME EUR 24,50', '24.50', 'EUR'],
  ['TOTAL 1.024,50€', '1024.50', 'EUR'],
  ['Total £24.50', '24.50', 'GBP'],
  ['TOTAL R$ 24,50', '24.50', 'BRL'],
  ['TOTAL $24.50', '24.50', null],
  ['FARM BOX 24.50', '24.50', null],
  ['EURO PILLOW 12.00', '24.50', null],
  ['CHF 24.50 EUR 25.90', '24.50', null],
])('reads "%s" with the total %s as %s', (line, total, expectedCurrency) => {
  expect(findPrintedCurrency([line], total)).toBe(expectedCurrency);
});
