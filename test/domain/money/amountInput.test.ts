import {parseAmountInput} from '@domain/money/amountInput';
import fc from 'fast-check';

it.each([
  ['14.99', 'USD', '14.99'],
  ['14,99', 'USD', '14.99'],
  ['1.234,56', 'EUR', '1234.56'],
  ['1,234.56', 'USD', '1234.56'],
  ['1 234,56', 'EUR', '1234.56'],
  ["1'234.56", 'CHF', '1234.56'],
  ['1,23,456.78', 'INR', '123456.78'],
  ['2,480', 'USD', '2480.00'],
  ['250.000', 'VND', '250000'],
  ['1.235', 'BHD', '1.235'],
  ['1,234,567', 'BHD', '1234567.000'],
  ['.5', 'USD', '0.50'],
  ['12.', 'USD', '12.00'],
  ['١٤٫٩٩', 'USD', '14.99'],
  ['１２００', 'JPY', '1200'],
  ['1000000000', 'USD', '1000000000.00'],
])('parses %s in %s as %s', (input, currency, expectedAmount) => {
  expect(parseAmountInput(input, currency)).toEqual({isValid: true, amount: expectedAmount});
});

it.each([
  ['  ', 'USD', 'amountRequired'],
  ['0', 'USD', 'amountNotPositive'],
  ['-5', 'USD', 'amountNotPositive'],
  ['1000000000.01', 'USD', 'amountTooLarge'],
  ['twelve', 'USD', 'amountInvalid'],
  ['1e5', 'USD', 'amountInvalid'],
  ['1.2.3', 'USD', 'amountInvalid'],
  ['.', 'USD', 'amountInvalid'],
  ['0.125', 'USD', 'amountTooPrecise'],
  ['1234.567', 'USD', 'amountTooPrecise'],
  ['12.5', 'JPY', 'amountTooPrecise'],
])('rejects %p in %s with %s', (input, currency, errorCode) => {
  expect(parseAmountInput(input, currency)).toEqual({isValid: false, errorCode});
});

it.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG'])(
  'parses every amount that %s formats',
  locale => {
    const numberFormat = new Intl.NumberFormat(locale, {minimumFractionDigits: 2});
    fc.assert(
      fc.property(fc.integer({min: 1, max: 1e11}), cents => {
        expect(parseAmountInput(numberFormat.format(cents / 100), 'USD').amount).toBe(
          (cents / 100).toFixed(2),
        );
      }),
    );
  },
);
