import type {HouseholdSummary} from '@domain/household/summary';
import {buildSummaryFileName, serializeSummary} from '@fileFormats/householdSummary/summaryFile';
import type {ExportMethod, TransferResult} from '@services/FileTransfer';
import type {Services} from '@services/Services';

import {appendUtf8Text} from '../files/fileContent';
import {runWrite} from '../writeContext';
import {writeSummary} from './writeSummary';

interface SummaryExport {
  /** The summary that the user reviewed. It is not recalculated, so the file equals the preview. */
  summary: HouseholdSummary;
  method: ExportMethod;
}

export async function exportSummary(
  services: Services,
  {summary, method}: SummaryExport,
): Promise<TransferResult> {
  const {fileStorage, fileTransfer} = services;
  const name = buildSummaryFileName(summary);
  const uri = await fileStorage.createTemporaryFile(name);
  await appendUtf8Text(fileStorage, uri, serializeSummary(summary));
  const result = await fileTransfer[method]({uri, name, mimeType: 'application/json'});
  if (result === 'completed') {
    await runWrite(services, context => writeSummary(context, summary, 'sent'));
  }
  return result;
}
