import {IMPORTED_TABLE_NAMES} from '@domain/csvImport/importHistory';
import type {ReportProgress} from '@domain/progress';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';
import {undoImportBatch} from './undoImportBatch';

/**
 * Removes what an import wrote, in one transaction. Rows that the user has edited since stay, and
 * so do the bills and labels still in use.
 */
export function undoCsvImport(
  services: Services,
  {importId, reportProgress}: {importId: string; reportProgress: ReportProgress},
): Promise<{keptCount: number}> {
  return runWrite(services, async context => {
    const {imports} = context.queries;
    const batches = await imports.listBatches(importId);
    const orderedBatches = IMPORTED_TABLE_NAMES.flatMap(tableName =>
      batches.filter(batch => batch.tableName === tableName),
    );
    let keptCount = 0;
    for (const [index, batch] of orderedBatches.entries()) {
      keptCount += await undoImportBatch(context, batch);
      await reportProgress((index + 1) / orderedBatches.length);
    }
    await imports.batches.deleteByIds(
      batches.map(({id}) => id),
      context.now,
    );
    await imports.deleteByIds([importId], context.now);
    return {keptCount};
  });
}
