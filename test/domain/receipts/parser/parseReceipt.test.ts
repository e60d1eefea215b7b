import fc from 'fast-check';

import {parseLines} from './parseLines';

const tokenArbitrary = fc.oneof(
  fc.constantFrom(
    'Total',
    'Subtotal',
    'Tax',
    'Cash',
    'Change',
    '24.50',
    '0,00',
    '1.234',
    '2024-03-02',
  ),
  fc.string({unit: 'grapheme'}),
);
const linesArbitrary = fc.array(
  fc.array(tokenArbitrary, {maxLength: 4}).map(tokens => tokens.join(' ')),
);

describe('parseReceipt', () => {
  it('returns the merchant, date and total', () => {
    expect(parseLines(['Corner Market', '2024-03-02', 'TOTAL 24.50'])).toMatchObject({
      merchant: 'Corner Market',
      date: '2024-03-02',
      total: '24.50',
    });
  });

  it('returns null fields with no confidence for no lines', () => {
    expect(parseLines([])).toEqual({
      merchant: null,
      date: null,
      total: null,
      confidence: {merchant: 0, date: 0, total: 0},
    });
  });

  it('never returns a total that is zero or negative', () => {
    fc.assert(
      fc.property(linesArbitrary, lines => {
        expect(Number(parseLines(lines).total ?? 1)).toBeGreaterThan(0);
      }),
    );
  });
});
