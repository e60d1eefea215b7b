import type {CsvPreview} from '@domain/csvImport/importPlan';
import type {CsvReadOptions} from '@domain/csvImport/types';
import {type ReportProgress, scaleProgress} from '@domain/progress';
import {readCsv} from '@fileFormats/csv/readCsv';
import type {PickedFile} from '@services/FileTransfer';
import type {Services} from '@services/Services';

import {readFileBytes} from '../files/fileContent';
import {planExpenseImport, type TranslatedLabels} from './planExpenseImport';
import {planMoodImport} from './planMoodImport';

export interface PreviewRequest {
  file: PickedFile;
  options: CsvReadOptions;
  translatedLabels: TranslatedLabels;
  reportProgress: ReportProgress;
}

/** Reads `file` and plans its import. It writes nothing, and rejects as `readCsv` does. */
export async function previewCsv(
  services: Services,
  {file, options, translatedLabels, reportProgress}: PreviewRequest,
): Promise<CsvPreview> {
  const bytes = await readFileBytes(services.fileStorage, file);
  const result = await readCsv(bytes, options, scaleProgress(reportProgress, 0, 0.6));
  const {formatName, columns, columnMapping, ambiguities} = result;
  const preview = {formatName, columns, columnMapping, ambiguities, plan: null};
  if (ambiguities.length > 0) {
    return preview;
  }
  const reportPlanProgress = scaleProgress(reportProgress, 0.6, 1);
  const plan =
    result.moodRows.length > 0
      ? await planMoodImport(services.repository, result, reportPlanProgress)
      : await planExpenseImport(services, result, translatedLabels, reportPlanProgress);
  return {...preview, plan};
}
