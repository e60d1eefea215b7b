import {startArchive} from '@fileFormats/archive/archiveWriter';

jest.mock('@domain/backup/limits', () => ({MAX_ARCHIVE_BYTE_COUNT: 2 * 1024 * 1024}));

it('splits rows with long texts into several records', async () => {
  const appendBase64 = jest.fn(async () => {});
  const writer = await startArchive({}, appendBase64);
  appendBase64.mockClear();
  const row = {text: 'я'.repeat(100_000)};

  await writer.writeRecord({type: 'rows', table: 'journalEntries', rows: [row, row]});

  expect(appendBase64).toHaveBeenCalledTimes(2);
});

it('rejects an archive that would be too large to import', async () => {
  const writer = await startArchive({}, async () => {});

  const write = writer.writeRecord({
    type: 'photo',
    receiptId: 'large',
    base64: 'A'.repeat(3_000_000),
  });

  await expect(write).rejects.toMatchObject({code: 'fileTooLarge', details: {maxMegabytes: 2}});
});

it('rejects a record that would be too large to import', async () => {
  const writer = await startArchive({}, async () => {});

  const write = writer.writeRecord({
    type: 'rows',
    table: 'expenses',
    rows: [{note: 'a'.repeat(17_000_000)}],
  });

  await expect(write).rejects.toMatchObject({code: 'archiveRecordTooLarge'});
});
