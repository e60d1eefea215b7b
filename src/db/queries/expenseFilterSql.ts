import type {ExpenseFilter} from '@domain/expenses/expenseList';
import {normalizeText} from '@domain/text';

import type {SqlValue} from '../SqlDriver';
import {JSON_LIST} from '../sqlFragments';

export const EXPENSE_MOOD =
  '(SELECT mood FROM moodEntries WHERE moodEntries.id = expenses.moodEntryId)';

const SEARCH_CONDITION = `(instr(searchText, ?) OR localDate IN
  (SELECT date FROM journalEntries WHERE instr(journalEntries.searchText, ?)))`;

/** Returns the condition on `expenses` that implements `filter`. */
export function buildExpenseCondition(filter: ExpenseFilter) {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];

  function addCondition(sql: string, ...values: SqlValue[]) {
    conditions.push(sql);
    parameters.push(...values);
  }

  function addListCondition(expression: string, values: readonly (string | null)[] | undefined) {
    if (values) {
      const nullCase = values.includes(null) ? ` OR ${expression} IS NULL` : '';
      addCondition(`(${expression} IN ${JSON_LIST}${nullCase})`, JSON.stringify(values));
    }
  }

  if (filter.startDate) {
    addCondition('localDate >= ?', filter.startDate);
  }
  if (filter.endDate) {
    addCondition('localDate <= ?', filter.endDate);
  }
  const searchText = normalizeText(filter.searchText ?? '');
  if (searchText) {
    addCondition(SEARCH_CONDITION, searchText, searchText);
  }
  if (filter.billId) {
    addCondition('(billId = ? OR deletedBillId = ?)', filter.billId, filter.billId);
  }
  if (filter.isBillPayment !== undefined) {
    addCondition(filter.isBillPayment ? 'billDueDate IS NOT NULL' : 'billDueDate IS NULL');
  }
  if (filter.timeRange) {
    const {startTime, endTime} = filter.timeRange;
    const operator = startTime <= endTime ? 'AND' : 'OR';
    addCondition(`(localTime >= ? ${operator} localTime <= ?)`, startTime, endTime);
  }
  addListCondition('id', filter.ids);
  addListCondition('localDate', filter.dates);
  addListCondition('categoryId', filter.categoryIds);
  addListCondition('kindId', filter.kindIds);
  addListCondition('payWithId', filter.payWithIds);
  addListCondition(EXPENSE_MOOD, filter.moods);

  return {sql: conditions.join(' AND '), parameters};
}
