import {createDefaultChoices} from '@domain/csvImport/importPlan';
import {ignoreProgress} from '@domain/progress';
import {exportCsv} from '@useCases/csv/exportCsv';
import {importCsv} from '@useCases/csv/importCsv';
import {previewCsv} from '@useCases/csv/previewCsv';
import {undoCsvImport} from '@useCases/csv/undoCsvImport';

/** Each row is `date,merchant,amount`, optionally followed by `,category,account`. */
export function buildStatement(...rows) {
  return ['Date,Merchant,Amount,Category,Account', ...rows].join('\n');
}

/** Each row is `date,time,mood,note`. Daylio lists the newest first. */
export function buildDaylioFile(...rows) {
  const lines = rows.map(row => {
    const [date, time, mood, note = ''] = row.split(',');
    return `${date},,,${time},${mood},,,${note}`;
  });
  return ['full_date,date,weekday,time,mood,activities,note_title,note', ...lines].join('\n');
}

export async function planText(services, text, overrides = {}) {
  services.fileTransfer.setPickedFile('history.csv', text);
  const {plan} = await previewCsv(services, {
    file: await services.fileTransfer.pickFile(Infinity),
    options: {currency: 'USD'},
    translatedLabels: {categories: [], kinds: []},
    reportProgress: ignoreProgress,
    ...overrides,
  });
  return plan;
}

export function importPlan(services, plan, choices = {}, reportProgress = ignoreProgress) {
  return importCsv(services, {
    fileName: 'history.csv',
    plan,
    choices: {...createDefaultChoices(plan), ...choices},
    reportProgress,
  });
}

export async function importText(services, text, choices = {}) {
  return importPlan(services, await planText(services, text), choices);
}

export function undoImport(services, csvImport) {
  return undoCsvImport(services, {importId: csvImport.id, reportProgress: ignoreProgress});
}

export async function exportText(services, range = {}) {
  await exportCsv(services, {range, method: 'saveFile', reportProgress: ignoreProgress});
  return services.fileTransfer.getLastExportedText();
}

/** Returns every expense, oldest first. */
export async function listStoredExpenses({repository}) {
  const summaries = await repository.expenses.listPage({}, null, 10_000);
  return Promise.all(
    summaries
      .reverse()
      .map(async ({id, mood}) => ({...(await repository.expenses.getById(id)), mood})),
  );
}
