import type {ImportedRows} from '@domain/csvImport/importedItems';
import type {LabelTableName} from '@domain/csvImport/importHistory';
import type {ExpenseImportPlan, ImportChoices, PlannedExpense} from '@domain/csvImport/importPlan';
import type {LabelMatch} from '@domain/csvImport/labelMatches';
import {suggestCategoryStyle, suggestPayWithType} from '@domain/csvImport/newLabels';
import {createEditStamp} from '@domain/entity';
import type {ExpenseLabelIds} from '@domain/expenses/suggestions';
import {processInBatches, type ReportProgress} from '@domain/progress';
import type {SpendingKind} from '@domain/types';

import {getTableQueries, type ImportContext, recordImportedRows} from './importContext';

interface LabelColumn<Name extends LabelTableName> {
  tableName: Name;
  field: 'categoryName' | 'kindName' | 'accountName';
  matches: LabelMatch[];
  /** `fields` are those that every label has. */
  buildLabel(fields: SpendingKind, key: string): ImportedRows[Name];
}

export type GetLabelIds = (row: PlannedExpense) => ExpenseLabelIds;

/** Creates the unmatched labels that `rows` name, and returns the lookup of a row's label ids. */
export async function writeImportedLabels(
  context: ImportContext,
  {plan, choices, rows}: {plan: ExpenseImportPlan; choices: ImportChoices; rows: PlannedExpense[]},
  reportProgress: ReportProgress,
): Promise<GetLabelIds> {
  const editStamp = createEditStamp(context.now);

  async function writeLabels<Name extends LabelTableName>(column: LabelColumn<Name>) {
    const {tableName, field, matches, buildLabel} = column;
    const usedSpellings = new Set(rows.map(row => row[field]));
    const idBySpelling = new Map<string | null, string>();
    const newLabels: ImportedRows[Name][] = [];
    for (const {key, name, spellings, labelId} of matches) {
      if (spellings.some(spelling => usedSpellings.has(spelling))) {
        const id = labelId ?? context.generateId();
        spellings.forEach(spelling => idBySpelling.set(spelling, id));
        if (labelId === null) {
          newLabels.push(buildLabel({id, name, archived: false, ...editStamp}, key));
        }
      }
    }
    await processInBatches(newLabels, reportProgress, async labels => {
      await getTableQueries(context.queries, tableName).saveAll(labels);
      await recordImportedRows(context, tableName, labels);
    });
    return idBySpelling;
  }

  const categoryIds = await writeLabels({
    tableName: 'categories',
    field: 'categoryName',
    matches: plan.categories.map(match => ({
      ...match,
      labelId: choices.categoryIdByKey.get(match.key) ?? null,
    })),
    buildLabel: (fields, key) => ({...fields, ...suggestCategoryStyle(key), isDefault: false}),
  });
  const kindIds = await writeLabels({
    tableName: 'spendingKinds',
    field: 'kindName',
    matches: plan.kinds,
    buildLabel: fields => fields,
  });
  const payWithIds = await writeLabels({
    tableName: 'payWithSources',
    field: 'accountName',
    matches: plan.payWithSources,
    buildLabel: (fields, key) => ({...fields, normalizedName: key, type: suggestPayWithType(key)}),
  });
  return row => ({
    categoryId: categoryIds.get(row.categoryName) ?? null,
    kindId: kindIds.get(row.kindName) ?? null,
    payWithId: payWithIds.get(row.accountName) ?? null,
  });
}
