import {EMPTY_SUMMARY, extendSummary} from '@domain/csvImport/expenseRowSummary';
import {createExpenseIdDeriver} from '@domain/csvImport/importIds';
import type {ExcludedRow, ExpenseImportPlan, PlannedExpense} from '@domain/csvImport/importPlan';
import {matchLabels, type NamedLabel} from '@domain/csvImport/labelMatches';
import type {CsvReadResult} from '@domain/csvImport/types';
import {memoize} from '@domain/memoize';
import {MAX_AMOUNT} from '@domain/money/amountInput';
import {
  convertToHomeCurrency,
  isHomeAmountTooLarge,
  type RateTable,
} from '@domain/money/conversion';
import {processInBatches, type ReportProgress, scaleProgress} from '@domain/progress';
import type {CurrencyCode, DecimalString} from '@domain/types';
import type {Services} from '@services/Services';

import {loadLabels} from '../labels/loadLabels';
import {findLikelyDuplicates} from './findLikelyDuplicates';
import {planBills} from './planBills';
import {separateNewRows} from './separateNewRows';

/** The labels under their names in the current language. The stored names match too. */
export type TranslatedLabels = Record<'categories' | 'kinds', NamedLabel[]>;

function createHomeLimitCheck(homeCurrency: CurrencyCode, rates: RateTable) {
  const exceedsLimit = (amount: DecimalString, currency: CurrencyCode) =>
    isHomeAmountTooLarge(convertToHomeCurrency({amount, currency}, homeCurrency, rates).homeAmount);
  const canExceedLimit = memoize(currency => exceedsLimit(MAX_AMOUNT.toFixed(), currency));
  return ({amount, currency}: PlannedExpense) =>
    canExceedLimit(currency) && exceedsLimit(amount, currency);
}

function toOversizedRow({lineNumber, amount}: PlannedExpense): ExcludedRow {
  return {lineNumber, reason: 'unreadable', errorCode: 'amountTooLarge', value: amount};
}

async function planLabels(
  services: Services,
  rows: PlannedExpense[],
  translated: TranslatedLabels,
) {
  const {categories, kinds, payWithSources} = await loadLabels(services);
  return {
    categories: matchLabels(
      rows.map(row => row.categoryName),
      [...categories, ...translated.categories],
    ),
    kinds: matchLabels(
      rows.map(row => row.kindName),
      [...kinds, ...translated.kinds],
    ),
    payWithSources: matchLabels(
      rows.map(row => row.accountName),
      payWithSources,
    ),
  };
}

/** `result` must have no ambiguities. */
export async function planExpenseImport(
  services: Services,
  result: CsvReadResult,
  translatedLabels: TranslatedLabels,
  reportProgress: ReportProgress,
): Promise<ExpenseImportPlan> {
  const {repository, settingsStorage} = services;
  const {homeCurrency} = await settingsStorage.loadSettings();
  const {isAppExport} = result;
  const deriveId = createExpenseIdDeriver(result);
  const {newRows, repeatedRows, repeatedIds} = await separateNewRows(
    repository,
    {
      tableName: 'expenses',
      rows: result.expenseRows,
      isAppExport,
      assignId: row => ({id: deriveId(row), ...row, currency: row.currency ?? homeCurrency}),
    },
    scaleProgress(reportProgress, 0, 0.3),
  );
  const isOversized = createHomeLimitCheck(
    homeCurrency,
    await repository.exchangeRates.getRateTable(),
  );
  const rows = newRows.filter(row => !isOversized(row));
  const labels = await planLabels(services, rows, translatedLabels);

  const {duplicatePayments, ...bills} = await planBills(
    services,
    // In this app's export, a row that names no bill is known not to be a bill payment.
    {rows: isAppExport ? rows.filter(row => row.billName !== null) : rows, repeatedIds},
    scaleProgress(reportProgress, 0.3, 0.6),
  );
  const duplicates = await findLikelyDuplicates(
    repository,
    {rows, repeatedIds, isAppExport, knownDuplicates: duplicatePayments},
    scaleProgress(reportProgress, 0.6, 0.8),
  );

  const duplicateRows = new Set(duplicates.map(({expense}) => expense));
  const expenses = rows.filter(row => !duplicateRows.has(row));
  let summary = EMPTY_SUMMARY;
  await processInBatches(expenses, scaleProgress(reportProgress, 0.8, 1), batch => {
    summary = extendSummary(summary, batch);
  });
  return {
    type: 'expenses',
    expenses,
    summary,
    duplicates,
    excludedRows: repeatedRows.concat(
      result.skippedRows,
      newRows.filter(isOversized).map(toOversizedRow),
    ),
    ...bills,
    ...labels,
  };
}
