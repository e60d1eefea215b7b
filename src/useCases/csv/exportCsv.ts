import {toCalendarDate} from '@domain/dates/calendarDate';
import type {ReportProgress} from '@domain/progress';
import type {DateRange} from '@domain/types';
import {formatCsvHeader, formatCsvRows} from '@fileFormats/csv/writeCsv';
import type {ExportMethod, TransferResult} from '@services/FileTransfer';
import type {Services} from '@services/Services';

import {sumExpenses} from '../expenses/listExpenses';
import {appendUtf8Text} from '../files/fileContent';

interface ExportRequest {
  range: Partial<DateRange>;
  method: ExportMethod;
  reportProgress: ReportProgress;
}

/** Writes the expenses in `range` to a file, one page at a time, and shares or saves it. */
export async function exportCsv(
  services: Services,
  {range, method, reportProgress}: ExportRequest,
): Promise<TransferResult> {
  const {repository, fileStorage, fileTransfer, clock} = services;
  const name = `spentiment-expenses-${toCalendarDate(clock.now())}.csv`;
  const {expenseCount} = await sumExpenses(services, range);
  const uri = await fileStorage.createTemporaryFile(name);
  await appendUtf8Text(fileStorage, uri, formatCsvHeader());
  let writtenCount = 0;
  await repository.imports.visitExportPages(range, async rows => {
    await appendUtf8Text(fileStorage, uri, formatCsvRows(rows));
    writtenCount += rows.length;
    await reportProgress(Math.min(writtenCount / expenseCount, 1));
  });
  return fileTransfer[method]({uri, name, mimeType: 'text/csv'});
}
