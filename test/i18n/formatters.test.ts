import {createAmountFormatter} from '@i18n/amountFormatter';
import {createI18n} from '@i18n/createI18n';
import {createDateFormatter} from '@i18n/dateFormatter';

describe('amounts', () => {
  it.each([
    ['en-US', '1493.51', 'JPY', '¥1,494'],
    ['en-US', '1.235', 'BHD', 'BHD\u00a01.235'],
    ['en-US', '0.995', 'USD', '$1.00'],
    ['de-DE', '1234.5', 'EUR', '1.234,50\u00a0€'],
    ['en-US', '200000000000000.01', 'USD', '$200,000,000,000,000.01'],
  ])('formats for %s %s %s as %s', (locale, amount, currency, expectedText) => {
    expect(createAmountFormatter(locale, currency).formatAmount(amount)).toBe(expectedText);
  });

  it.each([
    ['96.4', '$96'],
    ['999.6', '$1K'],
    ['2184', '$2.2K'],
    ['45200', '$45K'],
    ['1000000000', '$1B'],
  ])('abbreviates %s as %s', (amount, expectedText) => {
    expect(createAmountFormatter('en-US', 'USD').formatCompactAmount(amount)).toBe(expectedText);
  });

  it.each([
    ['USD', '$2.2K'],
    ['CHF', '2.2K'],
  ])('formats a narrow amount in %s as %s', (currency, expectedText) => {
    expect(createAmountFormatter('en-US', currency).formatNarrowAmount('2184')).toBe(expectedText);
  });

  it.each([
    [0, '0%'],
    [0.004, '<1%'],
    [0.005, '1%'],
  ])('formats the fraction %s as %s', (fraction, expectedText) => {
    expect(createAmountFormatter('en-US', 'USD').formatPercent(fraction)).toBe(expectedText);
  });

  it('abbreviates 1e9 on the long scale in Spanish', () => {
    expect(createAmountFormatter('es-ES', 'EUR').formatCompactAmount('1000000000')).toBe(
      '1mM\u00a0€',
    );
  });

  it.each([
    ['99999999.99', '$99,999,999.99'],
    ['100000000', '$100M'],
  ])('formats the caption amount %s as %s', (amount, expectedText) => {
    expect(createAmountFormatter('en-US', 'USD').formatCaptionAmount(amount)).toBe(expectedText);
  });

  it('prefills an input with the decimal separator of the locale', () => {
    expect(createAmountFormatter('es-ES', 'EUR').formatAmountInput('1234.50')).toBe('1234,50');
  });
});

describe('dates', () => {
  const formatter = createDateFormatter({
    locale: 'en-GB',
    uses24HourClock: true,
    today: '2027-01-21',
    t: createI18n('en').t,
  });

  it('formats 2024-03-02 as 2 March in any time zone', () => {
    expect(formatter.formatDate('2024-03-02', 'dayMonth')).toBe('2 March');
  });

  it('names the day before today', () => {
    expect(formatter.formatDayTitle('2027-01-20')).toBe('Yesterday');
  });

  it('adds the year to a date in another year', () => {
    expect(formatter.formatRecentDate('2026-12-23')).toBe('23 Dec 2026');
  });

  it('formats midnight as 00:00 on a 24-hour clock', () => {
    expect(formatter.formatTime('00:00')).toBe('00:00');
  });
});
