import {importSummary} from '@useCases/household/importSummary';
import {loadHousehold} from '@useCases/household/loadHousehold';
import {removeSummary, restoreSummary} from '@useCases/household/removeSummary';

import {createTestServices} from '../../support/createTestServices';
import {
  buildSummaryLine,
  buildSummaryText,
  exportSummaryText,
  importSummaryText,
  saveSelection,
  TEST_MONTH,
} from '../../support/householdBuilders';

const NEWER_TEXT = buildSummaryText({
  createdAt: '2027-01-21T10:00:00.000Z',
  lines: [buildSummaryLine({amount: '250.00'})],
});
const PADDING = ' '.repeat(2 * 1024 * 1024);

let services;

beforeEach(async () => {
  services = await createTestServices();
  await importSummaryText(services, buildSummaryText());
});

async function readCombinedTotal() {
  return (await loadHousehold(services, TEST_MONTH)).combinedTotal;
}

it('creates no expense', async () => {
  expect(await services.repository.expenses.listAll()).toEqual([]);
});

it('replaces a summary with a newer one of the same sender and month', async () => {
  await importSummaryText(services, NEWER_TEXT);

  expect(await readCombinedTotal()).toBe('250');
});

it('adds the summary of another sender with the same name', async () => {
  await importSummaryText(services, buildSummaryText({senderId: 'flatmate'}));

  expect(await readCombinedTotal()).toBe('200');
});

it('keeps the summaries of different months apart', async () => {
  await importSummaryText(services, buildSummaryText({month: '2026-12'}));

  expect(await loadHousehold(services, TEST_MONTH)).toMatchObject({
    combinedTotal: '100',
    otherMonths: ['2026-12'],
  });
});

it.each([
  ['summaryOutdated', buildSummaryText({createdAt: '2027-01-19T10:00:00.000Z', lines: []})],
  ['summaryAlreadyImported', buildSummaryText()],
  ['summaryTruncated', NEWER_TEXT.slice(0, -20)],
  ['summaryMalformed', NEWER_TEXT.replace('250.00', 'many')],
  ['summaryNewerVersion', NEWER_TEXT.replace('"version": 1', '"version": 2')],
  ['fileTooLarge', NEWER_TEXT + PADDING],
  ['summaryIsBackup', `[{"format":"spentiment-backup"}${PADDING}]`],
])('rejects with %s and changes nothing', async (code, text) => {
  const {summaries} = services.repository.household;
  const expectedRows = await summaries.listAll();

  await expect(importSummaryText(services, text)).rejects.toMatchObject({code});

  expect(await summaries.listAll()).toEqual(expectedRows);
});

it("rejects the user's own file", async () => {
  await saveSelection(services);
  const ownText = await exportSummaryText(services);

  await expect(importSummaryText(services, ownText)).rejects.toMatchObject({code: 'summaryIsOwn'});
});

it('keeps the stored summary when the write is rejected', async () => {
  services.database.rejectWrites();

  await expect(importSummaryText(services, NEWER_TEXT)).rejects.toThrow('SQLITE_IOERR');

  expect(await readCombinedTotal()).toBe('100');
});

it('returns null when the picker is cancelled', async () => {
  expect(await importSummary(await createTestServices())).toBeNull();
});

describe('after removal', () => {
  let removedSummary;

  beforeEach(async () => {
    removedSummary = await removeSummary(services, 'partner:2027-01');
  });

  it('omits the summary', async () => {
    expect(await readCombinedTotal()).toBe('0');
  });

  it('restores the summary', async () => {
    await restoreSummary(services, removedSummary);

    expect(await readCombinedTotal()).toBe('100');
  });

  it('does not restore over a summary imported since', async () => {
    await importSummaryText(services, NEWER_TEXT);

    await restoreSummary(services, removedSummary);

    expect(await readCombinedTotal()).toBe('250');
  });
});
