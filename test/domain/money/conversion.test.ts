import {convertToHomeCurrency} from '@domain/money/conversion';

it('multiplies first and rounds half up', () => {
  expect(
    convertToHomeCurrency({amount: '0.33', currency: 'EUR'}, 'USD', {USD: '1', EUR: '0.88'})
      .homeAmount,
  ).toBe('0.38');
});

it('converts 250,000 VND at 25,000 to 10.00 USD', () => {
  expect(
    convertToHomeCurrency({amount: '250000', currency: 'VND'}, 'USD', {USD: '1', VND: '25000'})
      .homeAmount,
  ).toBe('10.00');
});

it('neither converts nor rounds an amount in the home currency', () => {
  expect(convertToHomeCurrency({amount: '1.235', currency: 'BHD'}, 'BHD', {}).homeAmount).toBe(
    '1.235',
  );
});

it('returns a null homeAmount when the currency has no rate', () => {
  expect(
    convertToHomeCurrency({amount: '500', currency: 'JPY'}, 'USD', {USD: '1'}).homeAmount,
  ).toBeNull();
});

it('prefers the rate snapshot to the current rates', () => {
  const source = {amount: '9', currency: 'EUR', usdRate: '0.9'};

  expect(convertToHomeCurrency(source, 'USD', {USD: '1', EUR: '0.8'}).homeAmount).toBe('10.00');
});
