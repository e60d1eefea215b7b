import {getFractionDigits} from '@data/currencies';
import type {CsvExportRow} from '@domain/csvImport/types';
import {trimToNull} from '@domain/text';
import {MOODS} from '@domain/types';
import {readCsv} from '@fileFormats/csv/readCsv';
import {formatCsvHeader, formatCsvRows} from '@fileFormats/csv/writeCsv';
import Decimal from 'decimal.js';
import fc from 'fast-check';

function buildExportRow(overrides: Partial<CsvExportRow> = {}): CsvExportRow {
  return {
    id: 'e-1',
    localDate: '2026-02-03',
    localTime: '08:15',
    amount: '9.00',
    currency: 'EUR',
    homeAmount: '10.00',
    homeCurrency: 'USD',
    merchant: 'Café',
    categoryName: 'Coffee',
    kindName: 'Treat',
    accountName: 'Visa',
    mood: 'calm',
    billName: null,
    note: null,
    ...overrides,
  };
}

function exportAndRead(pages: CsvExportRow[][]) {
  return readCsv(Buffer.from(formatCsvHeader() + pages.map(formatCsvRows).join('')));
}

describe('export text', () => {
  it('starts with a byte order mark and the header', () => {
    expect(formatCsvHeader()).toBe(
      '\ufeffDate,Time,Amount,Currency,Home amount,Home currency,Merchant,Category,Kind,Pay with,Mood,Bill,Note,Spentiment ID\r\n',
    );
  });

  it('ends each row with CRLF', () => {
    expect(formatCsvRows([buildExportRow()])).toBe(
      '2026-02-03,08:15,9.00,EUR,10.00,USD,Café,Coffee,Treat,Visa,calm,,,e-1\r\n',
    );
  });

  it('is empty for an empty page', () => {
    expect(formatCsvRows([])).toBe('');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1\n2'])(
    'escapes the note %j',
    note => {
      expect(formatCsvRows([buildExportRow({note})])).toContain(`,"'${note}",`);
    },
  );
});

describe('round trip', () => {
  it.each(['Transfer', 'Starting Balance', 'Salary', "'tis", "'=1", '-', '\t=1', 'a\r\nb'])(
    'preserves the text %j',
    async text => {
      const fields = {merchant: text, categoryName: text, note: text};

      expect((await exportAndRead([[buildExportRow(fields)]])).expenseRows).toMatchObject([fields]);
    },
  );

  it('reads 1.235 BHD at midnight without an ambiguity', async () => {
    const fields = {amount: '1.235', currency: 'BHD', localTime: '00:00'};

    expect(await exportAndRead([[buildExportRow(fields)]])).toMatchObject({
      expenseRows: [fields],
      ambiguities: [],
    });
  });

  it('preserves every field of arbitrary expenses', async () => {
    const syntaxCharacter = fc.constantFrom(...'\'"=+-@,;|\t\r\n ');
    const text = fc
      .string({unit: fc.oneof(syntaxCharacter, fc.string({unit: 'grapheme', maxLength: 1}))})
      .map(trimToNull);
    const timestamp = fc
      .date({min: new Date('1970-01-01'), max: new Date('2099-12-31'), noInvalidDate: true})
      .map(date => date.toISOString());
    const createAmountArbitrary = (digitCount: number) =>
      fc
        .integer({min: 1, max: 1e9})
        .map(units => Decimal.div(units, 10 ** digitCount).toFixed(digitCount));
    const expense = fc.constantFrom('USD', 'JPY', 'BHD').chain(currency =>
      fc.record({
        id: fc.uuid(),
        localDate: timestamp.map(value => value.slice(0, 10)),
        localTime: fc.option(timestamp.map(value => value.slice(11, 16))),
        amount: createAmountArbitrary(getFractionDigits(currency)),
        currency: fc.constant(currency),
        mood: fc.option(fc.constantFrom(...MOODS)),
        merchant: text,
        categoryName: text,
        kindName: text,
        accountName: text,
        billName: text,
        note: text,
      }),
    );
    const pageList = fc.array(fc.array(expense, {minLength: 1}), {minLength: 1, maxLength: 3});

    await fc.assert(
      fc.asyncProperty(pageList, async pages => {
        const result = await exportAndRead(pages.map(page => page.map(buildExportRow)));

        expect(result).toMatchObject({
          isAppExport: true,
          expenseRows: pages.flat().map(({id, ...fields}) => ({...fields, transactionId: id})),
          ambiguities: [],
        });
      }),
    );
  });
});
