import {deleteBill} from '@useCases/bills/deleteBill';
import {markBillPaid} from '@useCases/bills/markBillPaid';
import {deleteExpense, restoreExpense} from '@useCases/expenses/deleteExpense';
import {
  deleteJournalEntry,
  moveJournalEntry,
  saveJournalText,
} from '@useCases/journal/editJournalEntry';
import {removeCategory} from '@useCases/labels/removeLabels';
import {deleteMood} from '@useCases/moods/deleteMood';
import {listMoodEntries} from '@useCases/moods/listMoodEntries';
import {removeRate, saveManualRate} from '@useCases/rates/editRates';
import {changeHomeCurrency} from '@useCases/settings/changeHomeCurrency';
import {deleteAllData} from '@useCases/settings/deleteAllData';
import fc from 'fast-check';

import {exportArchive, importArchive} from '../support/backupBuilders';
import {addBill} from '../support/billBuilders';
import {addExpense, addMood} from '../support/builders';

export const DATES = ['2027-01-19', '2027-01-20', '2027-01-21'];
export const INITIAL_EURO_RATE = '0.5';

const dates = fc.constantFrom(...DATES);
const expenseIds = fc.constantFrom('first', 'second', 'third', 'fourth');
const billIds = fc.constantFrom('rent', 'gym');
const categoryIds = fc.constantFrom('coffee', 'dining');
const amounts = fc.integer({min: 1, max: 500});

/** Returns an arbitrary action. `runAction` applies its input to the app and to the model. */
function defineAction(name, inputs, runAction) {
  return fc.record(inputs).map(input => ({name, input, runAction}));
}

/** The reference: whole amounts in a map. Every euro rate divides them exactly. */
export function createModel() {
  return {
    expenses: new Map(),
    billIds: new Set(),
    deletedCategoryIds: new Set(),
    euroRate: INITIAL_EURO_RATE,
  };
}

const saveExpenseAction = defineAction(
  'saveExpense',
  {
    id: expenseIds,
    amount: amounts,
    currency: fc.constantFrom('USD', 'EUR'),
    localDate: dates,
    categoryId: categoryIds,
  },
  async (services, model, input) => {
    const categoryId = model.deletedCategoryIds.has(input.categoryId) ? 'other' : input.categoryId;
    await addExpense(services, {...input, categoryId, amount: String(input.amount)});
    const previous = model.expenses.get(input.id);
    const currentRate = input.currency === 'USD' ? '1' : model.euroRate;
    const rate = previous?.currency === input.currency ? previous.rate : currentRate;
    model.expenses.set(input.id, {...input, categoryId, rate});
  },
);

export const userActions = fc.oneof(
  {arbitrary: saveExpenseAction, weight: 5},
  defineAction(
    'deleteExpense',
    {id: expenseIds, isUndone: fc.boolean()},
    async (services, model, {id, isUndone}) => {
      if (model.expenses.has(id)) {
        const expense = await deleteExpense(services, id);
        if (isUndone) {
          await restoreExpense(services, expense);
        } else {
          model.expenses.delete(id);
        }
      }
    },
  ),
  defineAction('saveMood', {date: dates}, (services, _model, {date}) =>
    addMood(services, 'calm', date),
  ),
  defineAction('deleteMood', {date: dates}, async (services, _model, {date}) => {
    const [latestEntry] = await listMoodEntries(services, date);
    if (latestEntry) {
      await deleteMood(services, latestEntry.id);
    }
  }),
  defineAction('saveJournalText', {date: dates, text: fc.string()}, (services, _model, input) =>
    saveJournalText(services, input),
  ),
  defineAction(
    'moveJournalEntry',
    {sourceDate: dates, targetDate: dates},
    (services, _model, input) => moveJournalEntry(services, input),
  ),
  defineAction('deleteJournalEntry', {date: dates}, (services, _model, {date}) =>
    deleteJournalEntry(services, date),
  ),
  defineAction(
    'markBillPaid',
    {billId: billIds, amount: amounts, date: dates},
    async (services, model, {billId, amount, date}) => {
      const bill = await addBill(services, {id: billId});
      const {id} = await markBillPaid(services, {
        billId,
        dueDate: bill.nextDueDate,
        amount: String(amount),
        date,
      });
      model.billIds.add(billId);
      model.expenses.set(id, {amount, rate: '1', localDate: date, categoryId: 'other'});
    },
  ),
  defineAction('deleteBill', {billId: billIds}, async (services, model, {billId}) => {
    if (model.billIds.has(billId)) {
      await deleteBill(services, billId);
      model.billIds.delete(billId);
    }
  }),
  defineAction(
    'removeCategory',
    {categoryId: categoryIds},
    async (services, model, {categoryId}) => {
      await removeCategory(services, {categoryId, replacementId: 'other'});
      model.deletedCategoryIds.add(categoryId);
      for (const expense of model.expenses.values()) {
        if (expense.categoryId === categoryId) {
          expense.categoryId = 'other';
        }
      }
    },
  ),
  defineAction(
    'saveManualRate',
    {rate: fc.constantFrom('0.5', '0.25')},
    async (services, model, {rate}) => {
      await saveManualRate(services, {currency: 'EUR', rate});
      model.euroRate = rate;
      for (const expense of model.expenses.values()) {
        expense.rate ??= rate;
      }
    },
  ),
  defineAction('removeRate', {}, async (services, model) => {
    await removeRate(services, 'EUR');
    model.euroRate = null;
  }),
  defineAction(
    'changeHomeCurrencyAndBack',
    {homeCurrency: fc.constantFrom('EUR', 'JPY')},
    async (services, _model, input) => {
      await changeHomeCurrency(services, input);
      await changeHomeCurrency(services, {homeCurrency: 'USD'});
    },
  ),
  defineAction('deleteAllDataAndRestore', {}, async services => {
    const archive = await exportArchive(services);
    await deleteAllData(services);
    await importArchive(services, archive);
  }),
);
