import {createDefaultChoices} from '@domain/csvImport/importPlan';
import {ignoreProgress, type ReportProgress} from '@domain/progress';
import type {PickedFile} from '@services/FileTransfer';
import type {Services} from '@services/Services';
import {importCsv} from '@useCases/csv/importCsv';
import {previewCsv} from '@useCases/csv/previewCsv';

/** Reads, previews and imports `file` with the default choices, as the import screen does. */
export async function importCsvFile(
  services: Services,
  file: PickedFile,
  reportProgress: ReportProgress = ignoreProgress,
) {
  const {plan, ambiguities} = await previewCsv(services, {
    file,
    options: {currency: 'USD'},
    translatedLabels: {categories: [], kinds: []},
    reportProgress,
  });
  if (!plan) {
    throw new Error(`file must have no ambiguities, received ${JSON.stringify(ambiguities)}`);
  }
  return importCsv(services, {
    fileName: file.name,
    plan,
    choices: createDefaultChoices(plan),
    reportProgress,
  });
}
