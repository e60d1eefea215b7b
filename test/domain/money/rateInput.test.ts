import {parseRateInput} from '@domain/money/rateInput';
import Decimal from 'decimal.js';
import fc from 'fast-check';

it.each([
  ['0.92', '.', '0.92'],
  ['0,92', '.', '0.92'],
  ['0,376', '.', '0.376'],
  ['3,6725', '.', '3.6725'],
  ['25,000', '.', '25000'],
  ['25.000', ',', '25000'],
  ['1.425', '.', '1.425'],
  ['1,425', ',', '1.425'],
  ['1.525,03', '.', '1525.03'],
  ['1,525.03', ',', '1525.03'],
  ['25 000', ',', '25000'],
  ['٣٫٧٥', '.', '3.75'],
])('reads %s with the decimal separator %s as %s', (input, decimalSeparator, expectedRate) => {
  expect(parseRateInput(input, decimalSeparator)).toEqual({isValid: true, rate: expectedRate});
});

it.each([
  ['', 'rateInvalid'],
  ['-1', 'rateInvalid'],
  ['1e3', 'rateInvalid'],
  ['1.2.3', 'rateInvalid'],
  ['0', 'rateOutOfRange'],
  ['0.0000009', 'rateOutOfRange'],
  ['1000000001', 'rateOutOfRange'],
  ['0.123456789', 'rateTooPrecise'],
])('rejects "%s" with %s', (input, errorCode) => {
  expect(parseRateInput(input, '.')).toEqual({isValid: false, errorCode});
});

it('reads every displayed rate back unchanged', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 999_999}),
      fc.nat(6),
      fc.constantFrom('.', ','),
      (digits, decimalPlaces, separator) => {
        const rate = new Decimal(`${digits}e-${decimalPlaces}`).toFixed();
        expect(parseRateInput(rate.replace('.', separator), separator)).toEqual({
          isValid: true,
          rate,
        });
      },
    ),
  );
});
