import type {Queries} from '@db/repository';
import {assertValidHomeAmount, convertToHomeCurrency} from '@domain/money/conversion';
import {ignoreProgress, type ReportProgress} from '@domain/progress';
import type {CurrencyCode} from '@domain/types';

const BATCH_ROW_COUNT = 500;

/**
 * Converts every expense that has no amount in `homeCurrency`. The result is derived data,
 * so `updatedAt` and `syncState` stay as they are. Requires a transaction.
 */
export async function reconvertExpenses(
  queries: Queries,
  homeCurrency: CurrencyCode,
  reportProgress: ReportProgress = ignoreProgress,
): Promise<void> {
  const ids = await queries.expenses.listIdsToConvert(homeCurrency);
  if (ids.length === 0) {
    return;
  }
  const rates = await queries.exchangeRates.getRateTable();
  for (let offset = 0; offset < ids.length; offset += BATCH_ROW_COUNT) {
    await reportProgress(offset / ids.length);
    const expenses = await queries.expenses.listByIds(ids.slice(offset, offset + BATCH_ROW_COUNT));
    const changedExpenses = expenses.flatMap(expense => {
      const conversion = convertToHomeCurrency(expense, homeCurrency, rates);
      assertValidHomeAmount(conversion.homeAmount);
      const isStillUnconverted =
        conversion.homeAmount === null && expense.homeCurrency === homeCurrency;
      return isStillUnconverted ? [] : {...expense, ...conversion};
    });
    await queries.expenses.saveAll(changedExpenses);
  }
}
