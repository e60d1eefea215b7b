import {readCsv} from '@fileFormats/csv/readCsv';

import {listSkipReasons, readLines} from './csvTestHelpers';

const HEADER = 'Date,Description,Amount';
const ROW = '2024-01-31,Kiosk,5';
const TEXT = `${HEADER}\n2024-01-30,Café,"1,200.50"\n${ROW}\n`;

describe('file forms', () => {
  it.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['Latin-1', Buffer.from(TEXT, 'latin1')],
    ['CRLF', Buffer.from(TEXT.replaceAll('\n', '\r\n'))],
    ['CR', Buffer.from(TEXT.replaceAll('\n', '\r'))],
    ['mixed line endings', Buffer.from(TEXT.replace('\n', '\r\n'))],
    ['semicolons', Buffer.from(TEXT.replace(/,(?!200)/g, ';'))],
    ['tabs', Buffer.from(TEXT.replace(/,(?!200)/g, '\t'))],
    ['a space after each delimiter', Buffer.from(TEXT.replace(/,(?!200)/g, ', '))],
  ])('reads %s', async (_form, bytes) => {
    expect((await readCsv(bytes)).expenseRows).toMatchObject([
      {lineNumber: 2, merchant: 'Café', amount: '1200.50'},
      {lineNumber: 3, merchant: 'Kiosk', amount: '5.00'},
    ]);
  });

  it('counts title rows, blank lines and quoted line breaks in lineNumber', async () => {
    const result = await readLines(['My budget', '', HEADER, '2024-01-30,"a', 'b",5', ',,', ROW]);

    expect(result.expenseRows).toMatchObject([{lineNumber: 4}, {lineNumber: 7}]);
  });

  it('skips a total row and keeps a merchant named Total', async () => {
    const result = await readLines([HEADER, '2024-01-31,Total,5', ',Total,5']);

    expect(listSkipReasons(result)).toEqual(['summary']);
  });

  it.each(['2024-01-31,Rent,1,200.00,', '2024-01-31,Bus,12,3.00,Fare'])(
    'reports the shifted cells of %s',
    async line => {
      const result = await readLines([`${HEADER},Note`, line]);

      expect(result.skippedRows).toMatchObject([{lineNumber: 2, errorCode: 'tooManyCells'}]);
    },
  );
});

describe('rejected files', () => {
  it.each([
    ['an xlsx workbook', 'PK\x03\x04xl/workbook.xml', 'csvIsWorkbook'],
    ['an xls workbook', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1', 'csvIsWorkbook'],
    ['an HTML table', '<html><table></table></html>', 'csvIsWorkbook'],
    ['a ZIP archive of CSV files', 'PK\x03\x04Register.csv', 'csvIsZipArchive'],
    ['an empty file', '', 'csvEmpty'],
    ['a header without rows', `${HEADER}\n`, 'csvEmpty'],
    ['JSON', '[{"date": "2024-01-31", "amount": 5}]', 'csvTableNotFound'],
    ['a PNG image', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'csvTableNotFound'],
  ])('rejects %s', async (_description, content, code) => {
    await expect(readCsv(Buffer.from(content, 'latin1'))).rejects.toMatchObject({code});
  });

  it('rejects a file above 50 MB', async () => {
    await expect(readCsv(new Uint8Array(50 * 1024 * 1024 + 1))).rejects.toMatchObject({
      code: 'fileTooLarge',
      details: {maxMegabytes: 50},
    });
  });

  it.each([ROW, '2024-01-31,"Kiosk",5'])(
    'rejects an unclosed quotation mark before %s',
    async nextLine => {
      await expect(readLines([HEADER, ROW, '2024-01-31,"Bar,7', nextLine])).rejects.toMatchObject({
        code: 'csvQuoteUnclosed',
        details: {lineNumber: 3},
      });
    },
  );
});

describe('batches', () => {
  it('reads a record that spans a batch boundary', async () => {
    const result = await readLines([HEADER, ...Array(999).fill(ROW), '2024-01-31,"a', 'b",6', ROW]);

    expect(result.expenseRows.slice(999)).toMatchObject([
      {lineNumber: 1001, merchant: 'a b', amount: '6.00'},
      {lineNumber: 1003},
    ]);
  });

  it('reports progress after each batch', async () => {
    const bytes = Buffer.from([HEADER, ...Array(2000).fill(ROW)].join('\n'));
    const reportProgress = jest.fn();

    await readCsv(bytes, {}, reportProgress);

    expect(reportProgress.mock.calls.flat()).toEqual([expect.closeTo(0.25), 0.5, 0.75, 1]);
  });

  it('stops when reportProgress rejects', async () => {
    const reportProgress = jest.fn().mockRejectedValue(new Error('cancelled'));

    await expect(readCsv(Buffer.from(TEXT), {}, reportProgress)).rejects.toThrow('cancelled');
  });
});
