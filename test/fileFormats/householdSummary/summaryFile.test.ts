import {readFileSync} from 'node:fs';

import {
  buildSummaryFileName,
  parseSummaryFile,
  serializeSummary,
} from '@fileFormats/householdSummary/summaryFile';
import fc from 'fast-check';

import {buildSummary, buildSummaryLine, buildSummaryText} from '../../support/householdBuilders';

const SUMMARY = buildSummary({senderName: 'Compañera 🏠'});
const TEXT = serializeSummary(SUMMARY);

function expectErrorCode(text, code) {
  expect(() => parseSummaryFile(Buffer.from(text))).toThrow(expect.objectContaining({code}));
}

it('reads a version 1 file', () => {
  expect(parseSummaryFile(readFileSync('test/fixtures/household-summary-v1.json'))).toMatchObject({
    senderName: 'Partner',
    currency: 'EUR',
    lines: [
      {builtInId: 'groceries', amount: '180.00'},
      {name: 'Calefacción', amount: '45.00'},
    ],
  });
});

it.each([
  ['as written', Buffer.from(TEXT)],
  ['minified', Buffer.from(JSON.stringify(JSON.parse(TEXT)))],
  [
    'with reversed keys',
    Buffer.from(JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(TEXT)).reverse()))),
  ],
  ['with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['with a time zone offset', Buffer.from(TEXT.replace('10:00:00.000Z', '15:30:00+05:30'))],
  ['with CRLF', Buffer.from(TEXT.replaceAll('\n', '\r\n'))],
  ['as UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['as UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
])('reads the same summary %s', (_variant, bytes) => {
  expect(parseSummaryFile(bytes)).toEqual(SUMMARY);
});

it.each([
  ['an empty file', 'summaryEmpty', ''],
  ['a CSV file', 'summaryUnknownFormat', 'date,amount\n2027-01-01,5'],
  ['JSON of another format', 'summaryUnknownFormat', '{"format": "other"}'],
  ['JSON null', 'summaryUnknownFormat', 'null'],
  ['a syntax error', 'summaryMalformed', TEXT.replace('"month":', '"month"')],
  ['a newer version', 'summaryNewerVersion', buildSummaryText({version: 2, lines: {}})],
  ['a file above 1 MB', 'fileTooLarge', TEXT + ' '.repeat(1024 * 1024)],
  ['a full backup', 'summaryIsBackup', '[\n{"format":"spentiment-backup"}\n]'],
])('rejects %s with %s', (_description, code, text) => {
  expectErrorCode(text, code);
});

it('rejects every prefix of a file as truncated', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: TEXT.length - 1}), length => {
      expectErrorCode(TEXT.slice(0, length), 'summaryTruncated');
    }),
  );
});

it.each([
  {version: undefined},
  {senderName: ' '},
  {month: '2027-13'},
  {createdAt: '2027-02-30T10:00:00.000Z'},
  {currency: 'euro'},
  {usdRate: '0'},
  {lines: null},
])('rejects the field %p as malformed', overrides => {
  expectErrorCode(buildSummaryText(overrides), 'summaryMalformed');
});

it.each([{amount: '-5'}, {amount: 5}, {amount: '1e9'}, {amount: '5,00'}, {icon: 'constructor'}])(
  'rejects the line field %p as malformed',
  overrides => {
    expectErrorCode(buildSummaryText({lines: [buildSummaryLine(overrides)]}), 'summaryMalformed');
  },
);

it('does not mistake the backup marker inside a name for a backup', () => {
  const summary = buildSummary({senderName: '"format": "spentiment-backup"'});

  expect(parseSummaryFile(Buffer.from(serializeSummary(summary)))).toEqual(summary);
});

it('does not write fields that the schema omits', () => {
  const summary = buildSummary({note: 'private', lines: [buildSummaryLine({merchant: 'private'})]});

  expect(serializeSummary(summary)).not.toContain('private');
});

it.each([
  ['Compañera de piso', 'spentiment-summary-2027-01-companera-de-piso.json'],
  ['../x', 'spentiment-summary-2027-01-x.json'],
  ['同居人', 'spentiment-summary-2027-01.json'],
])('names the file of sender %s', (senderName, expectedFileName) => {
  expect(buildSummaryFileName(buildSummary({senderName}))).toBe(expectedFileName);
});
