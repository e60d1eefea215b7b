import type {Queries} from '@db/repository';
import {
  createDuplicateFinder,
  DUPLICATE_RULES,
  getDuplicateSearchRange,
  type LikelyDuplicate,
} from '@domain/csvImport/duplicates';
import type {PlannedExpense} from '@domain/csvImport/importPlan';
import {extendDateRange} from '@domain/csvImport/rowLists';
import {processInBatches, type ReportProgress} from '@domain/progress';

interface DuplicateSearch {
  rows: readonly PlannedExpense[];
  /** The stored expenses that other rows of the file account for. */
  repeatedIds: ReadonlySet<string>;
  isAppExport: boolean;
  /** Pairs found by other means. The result includes them. */
  knownDuplicates: LikelyDuplicate[];
}

export async function findLikelyDuplicates(
  {imports}: Queries,
  {rows, repeatedIds, isAppExport, knownDuplicates}: DuplicateSearch,
  reportProgress: ReportProgress,
): Promise<LikelyDuplicate[]> {
  const range = extendDateRange(null, rows);
  if (!range) {
    return [];
  }
  const finder = createDuplicateFinder(isAppExport, knownDuplicates);
  await imports.visitExpensePages(getDuplicateSearchRange(range), page => {
    finder.addStoredExpenses(page.filter(({id}) => !repeatedIds.has(id)));
    return reportProgress(0);
  });

  const candidateRows = rows.filter(finder.hasStoredAmount);
  const duplicates = [...knownDuplicates];
  for (const [ruleIndex, rule] of DUPLICATE_RULES.entries()) {
    await processInBatches(
      candidateRows,
      fraction => reportProgress((ruleIndex + fraction) / DUPLICATE_RULES.length),
      batch => duplicates.push(...finder.pairRows(batch, rule)),
    );
  }
  return duplicates.sort((first, second) => first.expense.lineNumber - second.expense.lineNumber);
}
