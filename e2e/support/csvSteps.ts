import type {AppDriver} from './fixtures';

export const STATEMENT_LINES = [
  'Date,Merchant,Category,Account,Debit,Credit,Currency,Status',
  '2026-12-30,Green Market,Groceries,Visa,42.80,,USD,',
  '2026-12-29,Harbour Books,Books,Visa,18.50,,USD,',
  '2026-12-28,Noodle Bar,Eating out,Joint account,31.00,,USD,',
  ...['10', '11', '12'].flatMap(month => [
    `2026-${month}-01,Oakfield Lettings,Housing,Joint account,1200.00,,USD,`,
    `2026-${month}-14,Tunebox Music 48${month},Subscriptions,Visa,10.99,,USD,`,
    `2026-${month}-25,Salary,,Joint account,,3200.00,USD,`,
  ]),
  '2026-12-26,Film streaming,Subscriptions,Visa,17.99,,USD,',
  '2026-12-31,Corner Café,Coffee,Visa,4.50,,USD,Pending',
  '2026-13-45,Metro,Transport,Visa,2.90,,USD,',
  '2026-12-20,Metro,Transport,Visa,two,,USD,',
];

export async function openCsvScreen(app: AppDriver, routeName: 'CsvImport' | 'CsvExport') {
  await app.openDrawerDestination(app.t('navigation.drawer.DataSync'));
  await app.pressControl(new RegExp(`^${app.t(`settings.transfer.${routeName}.title`)}`));
}

export function pickCsvFile(
  {pickFile, t}: AppDriver,
  lines: string[],
  name = 'statement-2026.csv',
) {
  const buffer = Buffer.from(lines.join('\n'));
  return pickFile(t('csv.start.pickFile'), {name, mimeType: 'text/csv', buffer});
}

/** Requires an empty journal. */
export async function importStatement(app: AppDriver) {
  await pickCsvFile(app, STATEMENT_LINES);
  await app.pressControl(app.t('csv.preview.import.expenses', {count: 10}));
}
