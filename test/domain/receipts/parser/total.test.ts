import {parseLines} from './parseLines';

describe('choice of the total', () => {
  it.each([
    ['skips the subtotal and tax', ['Subtotal 22.50', 'Tax 2.00', 'Total 24.50'], '24.50'],
    ['skips cash and change', ['Total 24.50', 'Cash 50.00', 'Change 25.50'], '24.50'],
    ['skips cash without change', ['Total 24.50', 'Cash 50.00'], '24.50'],
    ['skips total tendered', ['Total 24.50', 'Total tendered 50.00', 'Change 25.50'], '24.50'],
    ['skips savings', ['Total 24.50', 'Total savings 31.00'], '24.50'],
    ['skips total tax', ['Total 24.50', 'Total tax 2.00'], '24.50'],
    ['skips the tax that a total includes', ['Total 24.50', 'Total incl. 6% GST 1.39'], '24.50'],
    [
      'skips the tax summary',
      ['Total 21.20', 'GST summary Amount Tax', 'Total 20.00 1.20'],
      '21.20',
    ],
    ['skips a total with a suggested tip', ['Total 20.00', '18% tip 3.60 total 23.60'], '20.00'],
    [
      'skips a table of suggested tips',
      ['Total 20.00', 'Suggested gratuity', 'Tip 3.60 Total 23.60', 'Tip 4.00', 'Total 24.00'],
      '20.00',
    ],
    ['skips an item named total', ['Total toothpaste 4.00', 'Soap 2.00', 'Total 6.00'], '6.00'],
    ['skips a settled balance', ['Total 24.50', 'Visa 24.50', 'Balance due 0.00'], '24.50'],
    [
      'skips department totals',
      ['Food total 30.00', 'Bar total 12.00', 'Tax 3.36', 'Total 45.36'],
      '45.36',
    ],
    [
      'skips the parts of a split payment',
      ['Total 40.00', 'Gift card 15.00', 'Visa 25.00', 'Change 0.00'],
      '40.00',
    ],
    [
      'skips the share per guest',
      ['Subtotal 40.00', 'Tax 4.00', 'Total 44.00', 'Total per guest 22.00'],
      '44.00',
    ],
    ['prefers the rounded total', ['Total 24.52', 'Rounding -0.02', 'Total 24.50'], '24.50'],
    [
      'prefers a rounded total on the rounding row',
      ['Total sales 24.52', 'Rounding adj -.02', 'Rounding 24.50', 'Cash 30.00', 'Change 5.50'],
      '24.50',
    ],
    ['prefers the discounted total', ['Total 30.00', 'Discount 5.50', 'Total 24.50'], '24.50'],
    [
      'includes a tip that was charged',
      ['Visa', 'Amount 20.00', 'Tip 4.50', 'Total 24.50'],
      '24.50',
    ],
    [
      'includes a tip added after the card row',
      ['Total 20.00', 'Visa 20.00', 'Tip 4.50', 'Total 24.50'],
      '24.50',
    ],
    ['reads an amount below its label', ['Amount payable', 'RM 24.50', 'Cash 50.00'], '24.50'],
    [
      'finds an unlabelled total by arithmetic',
      ['Subtotal 22.50', 'Tax 2.00', 'Dine in 24.50', 'Cash 40.00'],
      '24.50',
    ],
    [
      'derives a missing total from cash and change',
      ['Total', 'Cash 30.00', 'Change 5.50'],
      '24.50',
    ],
    [
      'corrects a misread total',
      ['Subtotal 22.50', 'Tax 2.00', 'Total 24.60', 'Visa 24.50'],
      '24.50',
    ],
    [
      'corrects a misread total that two checks contradict',
      ['Subtotal 22.50', 'Tax 2.00', 'Total 24.60', 'Cash 30.00', 'Change 5.50'],
      '24.50',
    ],
    [
      'keeps the total when the change is misread',
      ['Soap 24.50', 'Total 24.50', 'Cash 30.00', 'Change 5.60'],
      '24.50',
    ],
    ['falls back to the largest amount', ['Soap 2.00', 'Oil 12.00'], '12.00'],
    ['returns null without an amount', ['Corner Market', 'Tel 555-010-2030', '02.03.2024'], null],
  ])('%s', (_title, lines, expectedTotal) => {
    expect(parseLines(lines).total).toBe(expectedTotal);
  });
});

describe('languages', () => {
  it.each([
    ['Spanish', ['Base imponible 22,27', 'A pagar 24,50', 'Efectivo 50,00'], '24.50'],
    ['German', ['SUMME EUR 24,50', 'Gegeben 50,00', 'Rückgeld 25,50'], '24.50'],
    [
      'German with a tax table',
      ['zu zahlen 24,50', 'Bar 50,00', 'MwSt Netto Brutto', 'Summe 1,60 22,90 24,50'],
      '24.50',
    ],
    ['French', ['Total TTC 24,50', 'Total HT 20,42', 'Espèces 50,00'], '24.50'],
    ['Italian', ['TOTALE COMPLESSIVO 24,50', 'di cui IVA 2,23', 'Contanti 50,00'], '24.50'],
    ['Portuguese', ['Valor total R$ 24,50', 'Dinheiro 50,00'], '24.50'],
    ['Malay', ['Jumlah RM 24.50', 'Tunai RM 50.00'], '24.50'],
  ])('%s', (_title, lines, expectedTotal) => {
    expect(parseLines(lines).total).toBe(expectedTotal);
  });
});

describe('number formats', () => {
  it.each([
    ['comma as thousands separator', ['Total $1,234.50'], '1234.50'],
    ['point as thousands separator', ['Summe 1.234,50 €'], '1234.50'],
    ['space as thousands separator', ['Total 1 234,50'], '1234.50'],
    ['apostrophe as thousands separator', ["Total CHF 1'234.50"], '1234.50'],
    ['Indian grouping', ['Total 1,23,456.00'], '123456.00'],
    ['yen', ['Subtotal ¥1,200', 'Tax 10% ¥120', 'Total ¥1,320'], '1320'],
    ['Chilean pesos', ['Total $ 12.990', 'Efectivo $ 20.000', 'Vuelto $ 7.010'], '12990'],
    ['leader dots', ['Total......24.50'], '24.50'],
    ['a percentage before the amount', ['Total incl. VAT 19.00% 4.50'], '4.50'],
    ['full-width characters', ['ＴＯＴＡＬ ２４．５０'], '24.50'],
    ['a space after the decimal point', ['Total 24. 50'], '24.50'],
    ['a hyphen for the decimal point', ['Soap 4.50', 'Oil 20.00', 'Total 24-50'], '24.50'],
    ['a lost decimal point', ['Soap 4.50', 'Oil 20.00', 'Total 2450'], '24.50'],
    ['confused letters in the label', ['T0TAI 24.50', 'Deposit 90.00'], '24.50'],
    ['spaced letters in the label', ['T O T A L 24.50', 'Deposit 90.00'], '24.50'],
  ])('%s', (_title, lines, expectedTotal) => {
    expect(parseLines(lines).total).toBe(expectedTotal);
  });

  it('reads three decimals where the region uses them', () => {
    expect(parseLines(['Total KD 1.250'], 'ar-KW').total).toBe('1.250');
  });
});

describe('total confidence', () => {
  it.each([
    ['a total that subtotal and tax confirm', ['Subtotal 22.50', 'Tax 2.00', 'Total 24.50']],
    ['a total that cash and change confirm', ['Total 24.50', 'Cash 30.00', 'Change 5.50']],
    ['a total that the card payment confirms', ['Total 24.50', 'Visa 24.50']],
    ['a total that the items confirm', ['Soap 4.50', 'Oil 20.00', 'Total 24.50']],
    ['the only amount', ['TOTAL 24.50']],
  ])('is at least 0.5 for %s', (_title, lines) => {
    expect(parseLines(lines).confidence.total).toBeGreaterThanOrEqual(0.5);
  });

  it.each([
    ['an amount without a label', ['Soap 2.00', 'Oil 12.00']],
    ['a total that the arithmetic contradicts', ['Subtotal 22.50', 'Tax 2.00', 'Total 29.50']],
    ['two unrelated totals', ['Total 24.50', 'Total 31.00']],
    ['a missing total', ['Thank you']],
  ])('is below 0.5 for %s', (_title, lines) => {
    expect(parseLines(lines).confidence.total).toBeLessThan(0.5);
  });
});

it('flags an unrounded total when the rounded one is unreadable', () => {
  const lines = ['Subtotal 20.00', 'Tax 1.22', 'Total 21.22', 'Rounding', 'Net total'];

  expect(parseLines(lines).confidence.total).toBeLessThan(0.5);
});
