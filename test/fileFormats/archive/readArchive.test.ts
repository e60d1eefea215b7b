import {
  createJournal,
  editArchive,
  editFirstRow,
  exportArchive,
  findEntry,
  importArchive,
  readStoredState,
  restoreArchive,
  writeText,
} from '../../support/backupBuilders';
import {buildSummaryText} from '../../support/householdBuilders';
import {seedEveryTable} from '../../support/seedEveryTable';

let archive;
let sourceState;

const indentJson = json => JSON.stringify(JSON.parse(json), null, 2);

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

/** Imports `content` into an empty journal, asserts that nothing changed, and returns the error. */
async function readRejection(content) {
  const services = await createJournal();
  const previousState = await readStoredState(services);
  const error = await importArchive(services, content).catch(rejection => rejection);
  expect(await readStoredState(services)).toEqual(previousState);
  return error;
}

beforeAll(async () => {
  const source = await createJournal();
  await seedEveryTable(source);
  archive = await exportArchive(source);
  sourceState = await readStoredState(source);
});

describe('an archive imports the same', () => {
  it.each([
    ['indented', () => indentJson(archive)],
    ['minified', () => JSON.stringify(JSON.parse(archive))],
    ['with its keys reordered', () => JSON.stringify(JSON.parse(archive, reverseKeys), null, '\t')],
    ['with a byte order mark', () => `\ufeff${archive}`],
    ['with CRLF line ends', () => archive.replaceAll('\n', '\r\n')],
    [
      'indented, with a byte order mark and CRLF',
      () => `\ufeff${indentJson(archive).replaceAll('\n', '\r\n')}`,
    ],
    ['with unescaped characters', () => editArchive(archive, () => {})],
    [
      'with one record on several lines',
      () => archive.replace('"table":"bills",', '\n"table": "bills",\n'),
    ],
    ['as UTF-16', () => Buffer.from(`\ufeff${indentJson(archive)}`, 'utf16le')],
  ])('%s', async (_name, reformatArchive) => {
    expect(await readStoredState(await restoreArchive(reformatArchive()))).toEqual(sourceState);
  });

  it.each(['', 'a'])('when characters after "%s" span two blocks of the file', async prefix => {
    const text = prefix + '🙂'.repeat(200_000);
    const source = await createJournal();
    await writeText(source, text);

    const target = await restoreArchive(indentJson(await exportArchive(source)));

    expect(await findEntry(target)).toMatchObject({text});
  });
});

describe('a rejected file changes nothing', () => {
  it.each([
    ['notArchive', 'text', () => 'Date,Amount\n2027-01-21,10'],
    ['notArchive', 'other JSON', () => '{"expenses": []}'],
    ['notArchive', 'an image', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00])],
    ['archiveIsSummary', 'a household summary', () => buildSummaryText()],
    [
      'archiveTooNew',
      'a newer version',
      () => archive.replace('"formatVersion":1', '"formatVersion":2'),
    ],
    [
      'archiveTooNew',
      'a newer layout',
      () => '{"format": "spentiment-backup", "formatVersion": 10}',
    ],
    ['archiveTruncated', 'an empty file', () => ''],
    ['archiveTruncated', 'a file cut in the marker', () => archive.slice(0, 20)],
    ['archiveTruncated', 'a file cut in the header', () => archive.slice(0, 80)],
    ['archiveTruncated', 'a file cut in a row', () => archive.slice(0, archive.length / 2)],
    [
      'archiveTruncated',
      'a file cut before the end record',
      () => archive.slice(0, archive.indexOf('{"type":"end"')),
    ],
    ['archiveTruncated', 'a file cut before the last bracket', () => archive.slice(0, -2)],
    ['archiveTruncated', 'an indented file cut in a row', () => indentJson(archive).slice(0, 5000)],
    [
      'archiveDamaged',
      'invalid JSON',
      () => archive.replace('"table":"bills",', '"table":"bills",,'),
    ],
    [
      'archiveDamaged',
      'invalid UTF-8',
      () => Buffer.from(archive.replace('Pet Corner', 'Pet C\xf6rner'), 'latin1'),
    ],
    ['archiveDamaged', 'a missing record', () => archive.replace(/^.*"table":"bills".*\n/m, '')],
    [
      'archiveDamaged',
      'an unknown table',
      () => archive.replace('"table":"bills"', '"table":"metadata"'),
    ],
    ['archiveDamaged', 'text after the end', () => archive + archive],
    ['archiveDamaged', 'invalid base64', () => archive.replace('"base64":"/9j/', '"base64":"!9j/')],
    [
      'archiveDamaged',
      'invalid settings',
      () => archive.replace('"theme":"dark"', '"theme":"pink"'),
    ],
    [
      'archiveRecordTooLarge',
      'a record above 16 MB',
      () => editFirstRow(archive, 'expenses', {note: 'a'.repeat(18_000_000)}),
    ],
  ])('and reports %s for %s', async (code, _name, buildContent) => {
    expect(await readRejection(buildContent())).toMatchObject({code});
  });

  it.each([
    ['expenses', 'amount', '-5'],
    ['expenses', 'amount', '0'],
    ['expenses', 'amount', '1e3'],
    ['expenses', 'amount', '1000000000.01'],
    ['expenses', 'amount', 12.5],
    ['expenses', 'homeAmount', '1.2345'],
    ['expenses', 'usdRate', '0'],
    ['expenses', 'currency', 'euro'],
    ['expenses', 'localDate', '2027-02-30'],
    ['expenses', 'localTime', '25:00'],
    ['expenses', 'updatedAt', '2027-01-21'],
    ['expenses', 'updatedAt', '9999-12-31T23:59:59.999Z'],
    ['expenses', 'merchant', undefined],
    ['bills', 'cadence', 'daily'],
    ['bills', 'reminderDaysBefore', 15],
    ['moodEntries', 'mood', 'angry'],
    ['moodEntries', 'intensity', 2.5],
    ['journalEntries', 'text', null],
    ['receipts', 'id', '../x'],
    ['receipts', 'rawText', null],
    ['categories', 'icon', 'constructor'],
    ['payWithSources', 'type', 'cheque'],
    ['exchangeRates', 'rate', '0'],
    ['householdProfiles', 'selection', '{}'],
    ['householdSummaries', 'lines', 'not JSON'],
    ['csvImportBatches', 'items', '[1]'],
    ['insights', 'refIds', '{'],
    ['repairIssues', 'status', 'closed'],
    ['tombstones', 'tableName', 'metadata'],
  ])('and names %s.%s when it is %p', async (tableName, field, value) => {
    expect(await readRejection(editFirstRow(archive, tableName, {[field]: value}))).toMatchObject({
      code: 'archiveDamaged',
      message: expect.stringContaining(`${tableName}.${field}`),
    });
  });

  it('and writes no photo with the id ../x', async () => {
    const content = editArchive(archive, records =>
      Object.assign(records.at(-2), {receiptId: '../x'}),
    );

    expect(await readRejection(content)).toMatchObject({
      message: expect.stringContaining('receiptId'),
    });
  });
});

it("generates a photo's file name instead of reading it from the archive", async () => {
  const target = await restoreArchive(editFirstRow(archive, 'receipts', {imageUri: '../x'}));

  expect(await readStoredState(target)).toEqual(sourceState);
});

it('hides an inbox card whose evidence is invalid', async () => {
  const {repository} = await restoreArchive(editFirstRow(archive, 'insights', {evidence: '{}'}));

  expect(await repository.backup.listRowsAfter('insights', null, 1)).toMatchObject([
    {evidence: null},
  ]);
});
