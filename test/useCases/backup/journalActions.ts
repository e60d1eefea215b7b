import {deleteExpense} from '@useCases/expenses/deleteExpense';
import {deleteJournalEntry, moveJournalEntry} from '@useCases/journal/editJournalEntry';
import {removeCategory} from '@useCases/labels/removeLabels';
import {deleteMood} from '@useCases/moods/deleteMood';
import {saveManualRate} from '@useCases/rates/editRates';
import fc from 'fast-check';

import {editExpense, storeReceipt, writeText} from '../../support/backupBuilders';
import {addExpense, addMood} from '../../support/builders';

/** Few dates, so that the actions of two journals often conflict. */
const DATES = ['2027-01-20', '2027-01-21'];

/** Calls `runAction` with the id of the row that `rowIndex` selects, unless the table is empty. */
async function applyToRow(table, rowIndex, runAction) {
  const rows = await table.listAll();
  if (rows.length > 0) {
    await runAction(rows[rowIndex % rows.length].id);
  }
}

const ACTIONS = {
  addExpense: (services, {date, text, rowIndex}) =>
    applyToRow(services.repository.categories, rowIndex, categoryId =>
      addExpense(services, {localDate: date, merchant: text, currency: 'EUR', categoryId}),
    ),
  editExpense: (services, {text, rowIndex}) =>
    applyToRow(services.repository.expenses, rowIndex, id =>
      editExpense(services, id, {note: text}),
    ),
  attachPhoto: (services, {text, rowIndex}) =>
    applyToRow(services.repository.expenses, rowIndex, async id =>
      editExpense(services, id, {receipt: await storeReceipt(services, Buffer.from(text))}),
    ),
  deleteExpense: (services, {rowIndex}) =>
    applyToRow(services.repository.expenses, rowIndex, id => deleteExpense(services, id)),
  addMood: (services, {date}) => addMood(services, 'calm', date),
  deleteMood: (services, {rowIndex}) =>
    applyToRow(services.repository.moodEntries, rowIndex, id => deleteMood(services, id)),
  removeCategory: (services, {rowIndex}) =>
    applyToRow(services.repository.categories, rowIndex, categoryId =>
      removeCategory(services, {categoryId, replacementId: 'other'}),
    ),
  saveRate: (services, {rowIndex}) =>
    saveManualRate(services, {currency: 'EUR', rate: `1.${rowIndex}`}),
  writeText: (services, {date, text}) => writeText(services, text, date),
  deleteText: (services, {date}) => deleteJournalEntry(services, date),
  moveText: services => moveJournalEntry(services, {sourceDate: DATES[0], targetDate: DATES[1]}),
};

/** The name of one of ACTIONS, with its input. */
export const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), 'addExpense', 'writeText', 'writeText'),
  date: fc.constantFrom(...DATES),
  text: fc.string({unit: 'binary', minLength: 1, maxLength: 6}),
  rowIndex: fc.nat(1),
});

export function applyAction(services, action) {
  return ACTIONS[action.name](services, action);
}
