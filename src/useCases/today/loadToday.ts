import {calculateSpendingTotal} from '@domain/expenses/totals';
import type {CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

const FREQUENT_PURCHASE_COUNT = 6;

export type TodayOverview = Awaited<ReturnType<typeof loadToday>>;

export async function loadToday({repository}: Services, today: CalendarDate) {
  const expenses = await repository.expenses.listByDate(today);
  const moodEntry = await repository.moodEntries.findLatestByDate(today);
  const [journal] = await repository.journalEntries.listExcerpts({
    startDate: today,
    endDate: today,
  });
  return {
    expenses,
    spendingTotal: calculateSpendingTotal(expenses),
    mood: moodEntry?.mood ?? null,
    journalExcerpt: journal?.excerpt ?? null,
    frequentPurchases: await repository.merchants.listFrequentPurchases(FREQUENT_PURCHASE_COUNT),
  };
}
