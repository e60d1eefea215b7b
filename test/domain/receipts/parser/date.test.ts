import {parseLines} from './parseLines';

describe('date formats', () => {
  it.each([
    '2024-03-02',
    '2024/3/2',
    '03/02/2024',
    '3/2/24',
    '03-02-24',
    'Mar 2, 2024',
    'March 2nd 2024',
    "MAR.02'24",
    '02-Mar-24',
    '02MAR2024',
    '2 de marzo de 2024',
    '2. März 2024',
    '2 mars 2024',
    '2 de março de 2024',
    '2024年3月2日',
    '03-02-202411:19AM',
    '03/02/2411:19',
    'O3/O2/2O24',
    'Date 03702/2024',
    'Invoice 2024030200187',
  ])('reads %s', line => {
    expect(parseLines([line]).date).toBe('2024-03-02');
  });
});

describe('order of day and month', () => {
  it.each([
    ['en-US', '03/02/2024', '2024-03-02'],
    ['en-GB', '03/02/2024', '2024-02-03'],
    ['es-US', '03/02/2024', '2024-03-02'],
    ['de', '03.02.24', '2024-02-03'],
    ['ja-JP', '24/03/02', '2024-03-02'],
  ])('follows %s for %s', (languageTag, line, expectedDate) => {
    expect(parseLines([line], languageTag).date).toBe(expectedDate);
  });

  it('ignores the locale when only one order is a date', () => {
    expect(parseLines(['25/03/2024'], 'en-US').date).toBe('2024-03-25');
  });

  it('takes the order from another date on the receipt', () => {
    expect(parseLines(['02/03/2024', 'Valid until 31/03/2024'], 'en-US').date).toBe('2024-03-02');
  });

  it('swaps day and month to avoid a future date', () => {
    expect(parseLines(['11/03/2024'], 'en-US').date).toBe('2024-03-11');
  });
});

describe('choice of the date', () => {
  it.each([
    ['takes the first of equally likely dates', ['2024-03-02', '2024-03-05'], '2024-03-02'],
    ['prefers a labelled date', ['2024-01-15', 'Date: 2024-03-02'], '2024-03-02'],
    ['skips an expiry date', ['Card expiry 2024-05-31', '2024-03-02'], '2024-03-02'],
    ['skips a house number', ['Lot 1-2-20, Harbor Street', '03/02/24'], '2024-03-02'],
    ['skips a register number before the month', ["#04 MAR.02'24"], '2024-03-02'],
    ['returns null for a day that does not exist', ['2024-02-30'], null],
    ['returns null for a telephone number', ['Tel 01.12.10.20.30'], null],
  ])('%s', (_title, lines, expectedDate) => {
    expect(parseLines(lines).date).toBe(expectedDate);
  });
});

describe('date confidence', () => {
  it.each([
    ['a well-formed date', ['2024-03-02']],
    ['a day above 12', ['03/25/2024']],
    ['a recent date that could be swapped', ['06/05/2024']],
  ])('is at least 0.5 for %s', (_title, lines) => {
    expect(parseLines(lines).confidence.date).toBeGreaterThanOrEqual(0.5);
  });

  it.each([
    ['a repaired date', ['03702/2024']],
    ['an older date that could be swapped', ['01/02/24']],
    ['a future date', ['2031-03-02']],
    ['a date against the order of the locale', ['11/03/2024']],
  ])('is below 0.5 for %s', (_title, lines) => {
    expect(parseLines(lines).confidence.date).toBeLessThan(0.5);
  });
});
