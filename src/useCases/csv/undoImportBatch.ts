import {
  createImportedItems,
  hasChosenMood,
  type ImportedItem,
  type ImportedRows,
} from '@domain/csvImport/importedItems';
import type {
  CsvImportBatch,
  ImportedTableName,
  LabelTableName,
} from '@domain/csvImport/importHistory';
import {applyEdit} from '@domain/entity';
import {compareText} from '@domain/text';

import {applyPaymentChange} from '../bills/dueDates';
import type {WriteContext} from '../writeContext';
import {getTableQueries} from './importContext';

/** Each function that undoes `items` returns the number of rows that it kept as edited. */
type KeptCount = number;

async function readUnchangedRows<Name extends ImportedTableName>(
  {queries}: WriteContext,
  tableName: Name,
  items: ImportedItem[],
): Promise<{storedCount: number; unchanged: {row: ImportedRows[Name]; item: ImportedItem}[]}> {
  const itemById = new Map(items.map(item => [item.id, item]));
  const rows = await getTableQueries(queries, tableName).listByIds([...itemById.keys()]);
  const currentItems = createImportedItems(tableName, rows);
  const unchanged = rows.flatMap((row, index) => {
    const item = itemById.get(row.id);
    return item && item.checksum === currentItems[index]?.checksum ? [{row, item}] : [];
  });
  return {storedCount: rows.length, unchanged};
}

async function undoExpenses(context: WriteContext, items: ImportedItem[]): Promise<KeptCount> {
  const {queries, now} = context;
  const {storedCount, unchanged} = await readUnchangedRows(context, 'expenses', items);
  const moodEntryIds = unchanged.flatMap(({row, item}) => [row.moodEntryId, item.moodEntryId]);
  const moodEntries = await queries.moodEntries.listByIds(
    moodEntryIds.filter(id => typeof id === 'string'),
  );
  const moodEntryById = new Map(moodEntries.map(entry => [entry.id, entry]));
  const expenses = unchanged
    .filter(({row, item}) => !hasChosenMood(row, item, moodEntryById))
    .map(({row}) => row);
  await queries.expenses.deleteByIds(
    expenses.map(({id}) => id),
    now,
  );

  const latestPaymentsFirst = expenses
    .filter(({billId}) => billId !== null)
    .sort((first, second) => compareText(second.localDate, first.localDate));
  for (const payment of latestPaymentsFirst) {
    await applyPaymentChange(context, payment, null);
  }
  return storedCount - expenses.length;
}

async function undoNotes(context: WriteContext, items: ImportedItem[]): Promise<KeptCount> {
  const {queries, now} = context;
  const {storedCount, unchanged} = await readUnchangedRows(context, 'journalEntries', items);
  const createdEntries = unchanged.filter(({item}) => !item.previousText).map(({row}) => row);
  const restoredEntries = unchanged.flatMap(({row, item: {previousText}}) =>
    previousText
      ? applyEdit(row, {text: row.text.slice(previousText.startIndex, previousText.endIndex)}, now)
      : [],
  );
  await queries.journalEntries.saveAll(restoredEntries);
  await queries.journalEntries.deleteByIds(
    createdEntries.map(({id}) => id),
    now,
  );
  await queries.imports.linkJournalEntries(
    createdEntries.map(({date}) => date),
    now,
  );
  return storedCount - unchanged.length;
}

async function undoMoods(context: WriteContext, items: ImportedItem[]): Promise<KeptCount> {
  const {queries, now} = context;
  const {storedCount, unchanged} = await readUnchangedRows(context, 'moodEntries', items);
  await queries.moodEntries.deleteByIds(
    unchanged.map(({row}) => row.id),
    now,
  );
  await queries.imports.unlinkDeletedMoods(
    unchanged.map(({row}) => row.date),
    now,
  );
  return storedCount - unchanged.length;
}

async function undoReferencedRows(
  context: WriteContext,
  tableName: LabelTableName | 'bills',
  items: ImportedItem[],
): Promise<KeptCount> {
  const {queries, now} = context;
  const {storedCount, unchanged} = await readUnchangedRows(context, tableName, items);
  const referencedIds = await queries.imports.findReferencedIds(tableName);
  const unusedIds = unchanged.map(({row}) => row.id).filter(id => !referencedIds.has(id));
  await queries[tableName].deleteByIds(unusedIds, now);
  return storedCount - unchanged.length;
}

/** Reverts the rows of `batch` that are unchanged since the import. Requires a transaction. */
export function undoImportBatch(context: WriteContext, batch: CsvImportBatch): Promise<KeptCount> {
  const items: ImportedItem[] = JSON.parse(batch.items);
  switch (batch.tableName) {
    case 'expenses':
      return undoExpenses(context, items);
    case 'journalEntries':
      return undoNotes(context, items);
    case 'moodEntries':
      return undoMoods(context, items);
    default:
      return undoReferencedRows(context, batch.tableName, items);
  }
}
