import type {ExpensePrefill} from '@domain/expenses/expenseInput';
import type {ExpenseFilter} from '@domain/expenses/expenseList';
import type {CalendarDate} from '@domain/types';
import {ExpenseFormScreen} from '@screens/ExpenseFormScreen';
import {ExpenseListScreen} from '@screens/ExpenseListScreen';
import {ExpenseSearchScreen} from '@screens/ExpenseSearchScreen';
import {JournalEntryScreen} from '@screens/JournalEntryScreen';

import type {ScreenMap} from '../types';

export type JournalRouteParams = {
  ExpenseForm: {expenseId?: string; prefill?: ExpensePrefill} | undefined;
  ExpenseList: {title: string; filter: ExpenseFilter; explanation?: string};
  ExpenseSearch: {initialFilter?: ExpenseFilter; initialFocus?: 'search' | 'filters'} | undefined;
  JournalEntry: {date: CalendarDate};
};

export const JOURNAL_SCREENS: ScreenMap<JournalRouteParams> = {
  ExpenseForm: ExpenseFormScreen,
  ExpenseList: ExpenseListScreen,
  ExpenseSearch: ExpenseSearchScreen,
  JournalEntry: JournalEntryScreen,
};
