import {listAmounts, listSkipReasons, readLines} from './csvTestHelpers';

function readAmounts(amounts: string[], options = {}) {
  const lines = ['Date,Amount', ...amounts.map(amount => `2024-01-31,"${amount}"`)];
  return readLines(lines, {currency: 'USD', ...options});
}

describe('amount spellings', () => {
  it.each([
    '1234.5',
    '1234,50',
    '1,234.50',
    '1.234,5',
    '1\u00a0234,5',
    '1’234.50',
    '1.2345E+03',
    '1234.50000000',
    '1234.5000000000002',
    'Rs.1,234.50',
    '１２３４.５',
  ])('reads %s', async amount => {
    expect(listAmounts(await readAmounts([amount]))).toEqual(['1234.50']);
  });

  it.each([
    ['$.50', '0.50'],
    ['EUR .50', '0.50'],
    ['12,-', '12.00'],
    ['1,23,456', '123456.00'],
  ])('reads %s as %s', async (amount, expectedAmount) => {
    expect(listAmounts(await readAmounts([amount]))).toEqual([expectedAmount]);
  });

  it.each(['-5', '−5', '5-', '(5.00)', '-$5', '$-5', '($5)'])(
    'reads %s as negative',
    async amount => {
      expect(listAmounts(await readAmounts([amount], {spendingSign: 'negative'}))).toEqual([
        '5.00',
      ]);
    },
  );

  it.each([
    ['', 'amountInvalid'],
    ['NaN', 'amountInvalid'],
    ['#REF!', 'amountInvalid'],
    ['about 5', 'amountInvalid'],
    ['12k', 'amountInvalid'],
    ['1,2,3', 'amountInvalid'],
    ['12 50', 'amountInvalid'],
    ['1000000000.01', 'amountTooLarge'],
    ['0.005', 'amountTooPrecise'],
  ])('reports %j as %s', async (value, errorCode) => {
    expect((await readAmounts([value])).skippedRows).toEqual([
      {lineNumber: 2, reason: 'unreadable', errorCode, value},
    ]);
  });
});

describe('decimal separator', () => {
  it('applies the separator that another row proves', async () => {
    expect(listAmounts(await readAmounts(['1.450', '8,6']))).toEqual(['1450.00', '8.60']);
  });

  it('reports an ambiguity when no row proves a separator', async () => {
    expect((await readAmounts(['13', '1.450'])).ambiguities).toEqual([
      {option: 'decimalSeparator', assumedValue: ',', lineNumber: 3, exampleValue: '1.450'},
    ]);
  });

  it('assumes decimals in a three-decimal currency', async () => {
    expect(listAmounts(await readAmounts(['BHD 1.235']))).toEqual(['1.235']);
  });

  it('applies the decimalSeparator option', async () => {
    expect(await readAmounts(['1.450'], {decimalSeparator: '.'})).toMatchObject({
      expenseRows: [{amount: '1.45'}],
      ambiguities: [],
    });
  });
});

describe('spending sign', () => {
  it('reports no ambiguity when all amounts have one sign', async () => {
    expect((await readAmounts(['5', '6'])).ambiguities).toEqual([]);
  });

  it('reports an ambiguity when an unknown format has both signs', async () => {
    expect((await readAmounts(['900', '-6'])).ambiguities).toEqual([
      {option: 'spendingSign', assumedValue: 'negative', lineNumber: 3, exampleValue: '-6'},
    ]);
  });

  it('applies the spendingSign option', async () => {
    expect(listAmounts(await readAmounts(['900', '-6'], {spendingSign: 'positive'}))).toEqual([
      '900.00',
    ]);
  });

  it('skips an amount marked CR as income', async () => {
    expect(listSkipReasons(await readAmounts(['5.00', '9.00 CR']))).toEqual(['income']);
  });

  it('skips an expense with the rarer sign as a refund', async () => {
    const result = await readLines([
      'Date,Type,Amount',
      '2024-01-29,Expense,5',
      '2024-01-30,Expense,6',
      '2024-01-31,Expense,-5',
    ]);

    expect(result.skippedRows).toEqual([{lineNumber: 4, reason: 'income'}]);
  });

  it('reports an unknown type among unsigned amounts', async () => {
    const result = await readLines([
      'Date,Type,Amount',
      '2024-01-30,Expense,5',
      '2024-01-31,Loan,6',
    ]);

    expect(result.skippedRows).toMatchObject([{errorCode: 'typeUnknown', value: 'Loan'}]);
  });

  it('skips the category Salary among unsigned amounts', async () => {
    const result = await readLines([
      'Date,Category,Amount',
      '2024-01-30,Food,5',
      '2024-01-31,Salary,900',
    ]);

    expect(result.skippedRows).toEqual([{lineNumber: 3, reason: 'income'}]);
  });
});

describe('currency', () => {
  it.each([
    ['5 €', 'EUR'],
    ['RM5', 'MYR'],
    ['chf 5', 'CHF'],
    ['S/.5', 'PEN'],
    ['ر.س.\u200f5.00', 'SAR'],
  ])('reads %s as %s', async (amount, currency) => {
    expect((await readAmounts([amount])).expenseRows).toMatchObject([{amount: '5.00', currency}]);
  });

  it('reports an ambiguity when the only symbol is shared by several currencies', async () => {
    expect(await readLines(['Date,Amount', '2024-01-31,$5'])).toMatchObject({
      expenseRows: [{currency: null}],
      ambiguities: [{option: 'currency', lineNumber: 2, exampleValue: '5.00'}],
    });
  });

  it('checks the precision against the currency option', async () => {
    const result = await readAmounts(['5.50'], {currency: 'JPY'});

    expect(result.skippedRows).toMatchObject([{errorCode: 'amountTooPrecise'}]);
  });

  it('does not replace an unknown currency with the currency option', async () => {
    const result = await readLines(['Date,Amount,Currency', '2024-01-31,5,BTC'], {currency: 'USD'});

    expect(result.skippedRows).toMatchObject([{errorCode: 'currencyUnknown', value: 'BTC'}]);
  });
});
