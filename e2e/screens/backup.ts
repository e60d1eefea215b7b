import {readFileSync} from 'node:fs';
import path from 'node:path';

import {downloadArchive, openBackupScreen, pickArchive} from '../support/backupActions';
import type {AppDriver} from '../support/fixtures';
import {
  defineStateGroup,
  EMPTY_SCENARIO,
  SAMPLE_SCENARIO,
  type ScreenState,
} from '../support/screenStates';

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../../test/fixtures', fileName), 'utf8');
}

const ARCHIVE = readFixture('archive-v1.json');

const REJECTED_FILES = [
  {name: 'not-a-backup', code: 'notArchive', content: 'Date,Amount'},
  {name: 'summary', code: 'archiveIsSummary', content: readFixture('household-summary-v1.json')},
  {name: 'truncated', code: 'archiveTruncated', content: ARCHIVE.slice(0, 2000)},
  {name: 'damaged', code: 'archiveDamaged', content: ARCHIVE.replace('"calm"', '"angry"')},
  {
    name: 'newer',
    code: 'archiveTooNew',
    content: ARCHIVE.replace(/"formatVersion":\s*1/, '"formatVersion":2'),
  },
] as const;

const create = defineStateGroup('backup-create', app => openBackupScreen(app, 'CreateBackup'));
const restore = defineStateGroup('backup-restore', app => openBackupScreen(app, 'RestoreBackup'));

async function previewFixture(app: AppDriver) {
  await pickArchive(app, ARCHIVE);
  await app.expectText(app.t('backup.restore.changes'));
}

/** Backs up, deletes today's journal entry, and previews that backup. */
async function previewDeletedEntry(app: AppDriver) {
  const {page, pressControl, t} = app;
  await openBackupScreen(app, 'CreateBackup');
  const archive = await downloadArchive(app);
  await pressControl(t('common.back'));
  await app.expectText(t('repair.run'));
  await pressControl(t('common.back'));
  await pressControl(t('today.writeJournal'));
  await pressControl(t('journal.entry.delete'));
  await pressControl(t('common.delete'));
  await openBackupScreen(app, 'RestoreBackup');
  await pickArchive(app, archive);
  await page.getByRole('switch').waitFor();
}

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'backup-suggestion',
    urlParameters: {...EMPTY_SCENARIO, now: ''},
    async navigate({page, pressControl, typeText, expectText, t}) {
      await pressControl(t('today.writeJournal'));
      await typeText(t('journal.entry.textLabel'), 'A quiet day.');
      await pressControl(t('common.back'));
      await page.getByRole('button', {name: 'A quiet day.'}).waitFor();
      await page.clock.setSystemTime(Date.now() + 15 * 24 * 60 * 60 * 1000);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await expectText(t('backup.suggestion.action'));
      await page
        .getByText(t('backup.suggestion.action'))
        .evaluate(element => element.scrollIntoView());
    },
  },
  ...create.defineLoadStates(),
  create.defineState('empty', EMPTY_SCENARIO),
  create.defineState('filled', SAMPLE_SCENARIO),
  create.defineState(
    'progress',
    EMPTY_SCENARIO,
    async ({expectText, setUrlParameter, pressControl, t}) => {
      await expectText(t('backup.create.contents'));
      await setUrlParameter('reads', 'slow');
      await pressControl(t('backup.create.share'));
    },
  ),
  create.defineState('completed', SAMPLE_SCENARIO, async app => {
    await downloadArchive(app);
  }),
  create.defineState('write-error', {...EMPTY_SCENARIO, writes: 'error'}, ({pressControl, t}) =>
    pressControl(t('backup.create.share')),
  ),

  restore.defineState('prompt', EMPTY_SCENARIO),
  restore.defineState('progress', EMPTY_SCENARIO, async app => {
    await app.setUrlParameter('reads', 'slow');
    await pickArchive(app, ARCHIVE);
  }),
  restore.defineState('empty-journal', EMPTY_SCENARIO, previewFixture),
  restore.defineState('other-journal', SAMPLE_SCENARIO, previewFixture),
  restore.defineState('other-journal-end', SAMPLE_SCENARIO, async app => {
    await previewFixture(app);
    await app.getControl(app.t('backup.restore.chooseAnother')).scrollIntoViewIfNeeded();
  }),
  {name: 'backup-restore-deleted', urlParameters: SAMPLE_SCENARIO, navigate: previewDeletedEntry},
  restore.defineState('write-error', EMPTY_SCENARIO, async app => {
    await previewFixture(app);
    await app.setUrlParameter('writes', 'error');
    await app.pressControl(app.t('backup.restore.submit'));
  }),
  ...REJECTED_FILES.map(({name, code, content}) =>
    restore.defineState(name, EMPTY_SCENARIO, async app => {
      await pickArchive(app, content);
      await app.expectText(app.t(`backup.restore.errors.${code}.title`));
    }),
  ),
];
