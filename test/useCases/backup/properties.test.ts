import {hasChanges} from '@domain/backup/importSummary';
import {deleteUnusedPhotos} from '@useCases/receipts/deleteUnusedPhotos';
import fc from 'fast-check';

import {
  cloneJournal,
  createJournal,
  exchangeArchives,
  exportArchive,
  findEntry,
  hashPhotos,
  importArchive,
  previewArchive,
  readStoredState,
  readTables,
} from '../../support/backupBuilders';
import {actionArbitrary, applyAction} from './journalActions';

const OPTIONS = {numRuns: 20};

/** An action in one of two journals, after which it may import a backup of the other. */
const stepArbitrary = fc.record({
  journalIndex: fc.nat(1),
  action: actionArbitrary,
  shouldImport: fc.constantFrom(false, false, false, true),
});
const historyArbitrary = fc.array(stepArbitrary, {maxLength: 24, size: 'max'});

const cleanUpPhotos = services => deleteUnusedPhotos(services, () => false);

async function replayHistory(steps) {
  const journals = [await createJournal(), await createJournal()];
  for (const {journalIndex, action, shouldImport} of steps) {
    await applyAction(journals[journalIndex], action);
    if (shouldImport) {
      await importArchive(journals[journalIndex], await exportArchive(journals[1 - journalIndex]));
    }
  }
  await Promise.all(journals.map(cleanUpPhotos));
  return journals;
}

function assertForEveryHistory(checkJournals) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, async steps =>
      checkJournals(...(await replayHistory(steps))),
    ),
    OPTIONS,
  );
}

/** Returns the rows without `updatedAt` and `syncState`, and the photos. */
async function readContent(services) {
  await cleanUpPhotos(services);
  const {expenses, moodEntries, journalEntries, receipts, categories, exchangeRates, dailyTotals} =
    await readTables(services);
  const rows = [
    expenses,
    moodEntries,
    journalEntries,
    receipts,
    categories,
    exchangeRates,
    dailyTotals,
  ].flat();
  return {
    rows: rows.map(row => ({...row, updatedAt: null, syncState: null})),
    photoHashes: await hashPhotos(services),
  };
}

/** Returns the entries whose current text has never been in an archive. */
function listUnsharedEntries({database}) {
  return database.driver.execute(
    'SELECT * FROM journalEntries WHERE (id, updatedAt) NOT IN (SELECT * FROM journalVersions)',
  );
}

it('restores exactly what was exported', () =>
  assertForEveryHistory(async journal => {
    const clone = await cloneJournal(journal);

    expect(await readStoredState(clone)).toEqual(await readStoredState(journal));
  }));

it('changes nothing when an archive is imported a second time', () =>
  assertForEveryHistory(async (source, target) => {
    const archive = await exportArchive(source);
    const {summary: firstSummary} = await importArchive(target, archive);
    const stateAfterFirstImport = await readStoredState(target);

    const {summary} = await importArchive(target, archive);

    // When the first import removes the last record, the second one restores an empty journal.
    fc.pre(summary.target !== 'emptyJournal' || firstSummary.target === 'emptyJournal');
    expect(await readStoredState(target)).toEqual(stateAfterFirstImport);
    expect(hasChanges(summary.countsByTable)).toBe(false);
  }));

it.each([false, true])(
  'previews the counts of an import with shouldRestoreDeleted %s',
  shouldRestoreDeleted =>
    assertForEveryHistory(async (source, target) => {
      const archive = await exportArchive(source);
      const previewSummary = await previewArchive(target, archive, {shouldRestoreDeleted});

      const {summary} = await importArchive(target, archive, {shouldRestoreDeleted});

      expect(summary).toEqual(previewSummary);
    }),
);

it('converges when two journals exchange backups', () =>
  assertForEveryHistory(async (first, second) => {
    await exchangeArchives(first, second);

    expect(await readContent(first)).toEqual(await readContent(second));
  }));

it('loses no text when two journals exchange backups', () =>
  assertForEveryHistory(async (first, second) => {
    const entries = [...(await listUnsharedEntries(first)), ...(await listUnsharedEntries(second))];

    await exchangeArchives(first, second);

    for (const {date, text} of entries) {
      expect((await findEntry(first, date)).text).toContain(text);
    }
  }));
