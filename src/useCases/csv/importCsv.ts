import {AppError} from '@domain/AppError';
import type {CsvImport} from '@domain/csvImport/importHistory';
import type {ImportChoices, ImportPlan} from '@domain/csvImport/importPlan';
import {extendDateRange} from '@domain/csvImport/rowLists';
import {createEditStamp} from '@domain/entity';
import type {ReportProgress} from '@domain/progress';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';
import {writeImportedExpenses} from './writeImportedExpenses';
import {writeImportedMoods} from './writeImportedMoods';

export interface ImportRequest {
  fileName: string;
  plan: ImportPlan;
  choices: ImportChoices;
  reportProgress: ReportProgress;
}

/**
 * Writes `plan` in one transaction, so a rejection or a cancellation changes nothing.
 * Rejects with AppError `csvNothingToImport` when the journal already has every row.
 */
export function importCsv(
  services: Services,
  {fileName, plan, choices, reportProgress}: ImportRequest,
): Promise<CsvImport> {
  return runWrite(services, async writeContext => {
    const context = {...writeContext, importId: writeContext.generateId()};
    const rows =
      plan.type === 'expenses'
        ? await writeImportedExpenses(context, plan, choices, reportProgress)
        : await writeImportedMoods(context, plan, choices, reportProgress);
    const range = extendDateRange(null, rows);
    if (!range) {
      throw new AppError('csvNothingToImport', 'plan must have at least 1 new row, received 0');
    }
    const csvImport: CsvImport = {
      id: context.importId,
      fileName,
      expenseCount: plan.type === 'expenses' ? rows.length : 0,
      moodCount: plan.type === 'moods' ? rows.length : 0,
      ...range,
      createdAt: context.now.toISOString(),
      ...createEditStamp(context.now),
    };
    await context.queries.imports.save(csvImport);
    return csvImport;
  });
}
