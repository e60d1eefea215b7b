import {calculateSpendingTotal} from '@domain/expenses/totals';
import type {CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

export type JournalDayDetails = Awaited<ReturnType<typeof loadJournalDay>>;

/** A day without an entry shows as linked the expenses that its first edit will link. */
export async function loadJournalDay({repository}: Services, date: CalendarDate) {
  const entry = await repository.journalEntries.findByDate(date);
  const moodEntry = await repository.moodEntries.findLatestByDate(date);
  const expenses = await repository.expenses.listByDate(date);
  const unlinkedIds = await repository.expenses.listJournalUnlinkedIds(date);
  const linkedExpenses = expenses.filter(expense => !unlinkedIds.includes(expense.id));
  return {
    date,
    text: entry?.text ?? '',
    hasConflict: entry?.syncState === 'conflict',
    mood: moodEntry?.mood ?? null,
    linkedExpenses,
    linkedTotal: calculateSpendingTotal(linkedExpenses),
    unlinkedExpenses: expenses.filter(expense => unlinkedIds.includes(expense.id)),
  };
}
