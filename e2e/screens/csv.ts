import {importStatement, openCsvScreen, pickCsvFile, STATEMENT_LINES} from '../support/csvSteps';
import type {AppDriver} from '../support/fixtures';
import {
  defineStateGroup,
  EMPTY_SCENARIO,
  SAMPLE_SCENARIO,
  type ScreenState,
} from '../support/screenStates';

const AMBIGUOUS_LINES = [
  'Date,Description,Amount',
  '03/04/2026,Metro,-2.90',
  '05/04/2026,Deli,8.00',
];
const UNKNOWN_HEADER_LINES = ['Quando,Dove,Quanto', '2026-12-30,Mercato,42.80'];
const DAYLIO_LINES = [
  'full_date,date,weekday,time,mood,activities,note_title,note',
  ...['good', 'good', 'rad', 'meh', 'good', 'bad', 'frazzled', 'meh'].map(
    (moodName, index) => `2026-12-${28 - index},,,20:00,${moodName},,,A long walk by the river.`,
  ),
];

const csvImport = defineStateGroup('csv-import', app => openCsvScreen(app, 'CsvImport'));
const csvExport = defineStateGroup('csv-export', app => openCsvScreen(app, 'CsvExport'));

async function openPreviewSection(app: AppDriver, name: string) {
  await pickCsvFile(app, STATEMENT_LINES);
  await app.page.getByRole('heading', {name}).evaluate(heading => heading.scrollIntoView());
}

async function openPreviewSheet(app: AppDriver, label: string) {
  await pickCsvFile(app, STATEMENT_LINES);
  await app.pressControl(new RegExp(`^${label},`));
}

export const SCREEN_STATES: ScreenState[] = [
  csvImport.defineState('start', EMPTY_SCENARIO),
  csvImport.defineState('workbook', EMPTY_SCENARIO, app => pickCsvFile(app, ['<table>'])),
  csvImport.defineState('questions', EMPTY_SCENARIO, app => pickCsvFile(app, AMBIGUOUS_LINES)),
  csvImport.defineState('columns', EMPTY_SCENARIO, app => pickCsvFile(app, UNKNOWN_HEADER_LINES)),
  csvImport.defineState('column-sheet', EMPTY_SCENARIO, async app => {
    await pickCsvFile(app, UNKNOWN_HEADER_LINES);
    await app.pressControl(new RegExp(`^${app.t('csv.columns.fields.amount')},`));
  }),
  csvImport.defineState('preview', EMPTY_SCENARIO, app => pickCsvFile(app, STATEMENT_LINES)),
  csvImport.defineState('duplicates', SAMPLE_SCENARIO, app =>
    openPreviewSection(app, app.t('csv.duplicates.title')),
  ),
  csvImport.defineState('left-out', EMPTY_SCENARIO, app =>
    openPreviewSection(app, app.t('csv.labels.title')),
  ),
  csvImport.defineState('unreadable-sheet', EMPTY_SCENARIO, app =>
    openPreviewSheet(app, app.t('csv.reasons.unreadable.title')),
  ),
  csvImport.defineState('sources-sheet', EMPTY_SCENARIO, app =>
    openPreviewSheet(app, app.t('csv.labels.sources')),
  ),
  csvImport.defineState('categories-sheet', EMPTY_SCENARIO, app =>
    openPreviewSheet(app, app.t('csv.labels.categories')),
  ),
  csvImport.defineState('category-options', EMPTY_SCENARIO, async app => {
    await openPreviewSheet(app, app.t('csv.labels.categories'));
    await app.pressControl(/^Eating out/);
  }),
  csvImport.defineState('daylio', EMPTY_SCENARIO, app =>
    pickCsvFile(app, DAYLIO_LINES, 'daylio.csv'),
  ),
  csvImport.defineState('mood-sheet', EMPTY_SCENARIO, async app => {
    await pickCsvFile(app, DAYLIO_LINES);
    await app.pressControl(/^Frazzled/);
  }),
  csvImport.defineState('progress', EMPTY_SCENARIO, async app => {
    await app.setUrlParameter('reads', 'slow');
    await pickCsvFile(app, STATEMENT_LINES);
  }),
  csvImport.defineState('write-error', EMPTY_SCENARIO, async app => {
    await app.setUrlParameter('writes', 'error');
    await importStatement(app);
  }),
  csvImport.defineState('result', EMPTY_SCENARIO, importStatement),
  csvImport.defineState('undo-dialog', EMPTY_SCENARIO, async app => {
    await importStatement(app);
    await app.pressControl(app.t('csv.undo.label', {fileName: 'statement-2026.csv'}));
  }),
  csvImport.defineState('history', EMPTY_SCENARIO, async app => {
    await importStatement(app);
    await app.pressControl(app.t('csv.result.importAnother'));
  }),
  csvImport.defineState('nothing-new', EMPTY_SCENARIO, async app => {
    await importStatement(app);
    await app.pressControl(app.t('csv.result.importAnother'));
    await pickCsvFile(app, STATEMENT_LINES);
  }),
  csvExport.defineState('empty', EMPTY_SCENARIO),
  csvExport.defineState('filled', SAMPLE_SCENARIO),
];
