import {getMonthRange, toCalendarMonth} from '@domain/dates/calendarMonth';
import type {ExpenseFilter} from '@domain/expenses/expenseList';
import {DEFAULT_CONNECTION_PERIOD} from '@domain/insights/periods';
import {findOldestPendingTimestamp, loadBackupOverview} from '@useCases/backup/loadBackupStatus';
import {loadBillDetails} from '@useCases/bills/loadBillDetails';
import {listBills, loadBillsSummary} from '@useCases/bills/loadBills';
import {listCsvImports} from '@useCases/csv/listCsvImports';
import {listExpenses, sumExpenses} from '@useCases/expenses/listExpenses';
import {loadMerchantSuggestions} from '@useCases/expenses/loadMerchantSuggestions';
import {loadHousehold} from '@useCases/household/loadHousehold';
import {generateInsights} from '@useCases/insights/generateInsights';
import {countUnreadInsights, loadInbox} from '@useCases/insights/inbox';
import {loadConnections} from '@useCases/insights/loadConnections';
import {loadInsights} from '@useCases/insights/loadInsights';
import {loadJournalDaysBySpending} from '@useCases/insights/loadJournalDaysBySpending';
import {loadMonthOutlook} from '@useCases/insights/loadMonthOutlook';
import {loadJournalDay} from '@useCases/journal/loadJournalDay';
import {loadJournalMonth} from '@useCases/journal/loadJournalMonth';
import {searchJournal} from '@useCases/journal/searchJournal';
import {countExpensesByLabel} from '@useCases/labels/countExpensesByLabel';
import {listCurrencyRates} from '@useCases/rates/listCurrencyRates';
import {findRepairIssues} from '@useCases/repair/findRepairIssues';
import {loadDataStatus} from '@useCases/repair/loadDataStatus';
import {loadToday} from '@useCases/today/loadToday';

import type {Operation} from './Operation';

/** No seeded row contains it, so a search reads the whole history. */
const RARE_TERM = 'zeppelin';

function defineListOperation(filter: ExpenseFilter): Operation {
  return ({services}) =>
    () =>
      listExpenses(services, {filter, cursor: null});
}

/** What the screens load. */
export const READ_OPERATIONS: Record<string, Operation> = {
  loadToday:
    ({services, today}) =>
    async () => {
      await loadToday(services, today);
      await loadMonthOutlook(services, today);
      await listBills(services);
      await countUnreadInsights(services);
      await findOldestPendingTimestamp(services);
    },
  loadInsights:
    ({services, today}) =>
    () =>
      loadInsights(services, {month: toCalendarMonth(today), today}),
  loadConnections:
    ({services, today}) =>
    () =>
      loadConnections(services, {period: DEFAULT_CONNECTION_PERIOD, today}),
  loadConnectionsOfAllTime:
    ({services, today}) =>
    () =>
      loadConnections(services, {period: 'all', today}),
  loadJournalDaysBySpending:
    ({services, today}) =>
    () =>
      loadJournalDaysBySpending(services, {
        period: DEFAULT_CONNECTION_PERIOD,
        today,
        selection: 'highest',
      }),
  loadBills:
    ({services, today}) =>
    () =>
      loadBillsSummary(services, today),
  async loadBillDetails({services, today}) {
    const [bill] = await listBills(services);
    return () => loadBillDetails(services, {billId: bill?.id ?? '', today});
  },
  loadJournalMonth:
    ({services, today}) =>
    () =>
      loadJournalMonth(services, toCalendarMonth(today)),
  loadJournalDay:
    ({services, today}) =>
    () =>
      loadJournalDay(services, today),
  listExpenses: defineListOperation({}),
  listExpensesOfRareCategory: defineListOperation({categoryIds: ['travel']}),
  searchExpenses: defineListOperation({searchText: RARE_TERM}),
  searchJournal:
    ({services}) =>
    () =>
      searchJournal(services, RARE_TERM),
  sumExpensesOfCategory:
    ({services}) =>
    () =>
      sumExpenses(services, {categoryIds: ['groceries']}),
  sumMonthByCategory:
    ({services, today}) =>
    () =>
      services.repository.totals.sumByGroup('category', getMonthRange(toCalendarMonth(today))),
  loadMerchantSuggestions:
    ({services}) =>
    () =>
      loadMerchantSuggestions(services, 'c'),
  async loadInbox({services, today}) {
    await generateInsights(services, today);
    return () => loadInbox(services);
  },
  loadHousehold:
    ({services, today}) =>
    () =>
      loadHousehold(services, toCalendarMonth(today)),
  loadBackupOverview:
    ({services}) =>
    () =>
      loadBackupOverview(services),
  loadDataStatus:
    ({services}) =>
    () =>
      loadDataStatus(services),
  findRepairIssues:
    ({services}) =>
    () =>
      findRepairIssues(services),
  listCurrencyRates:
    ({services}) =>
    () =>
      listCurrencyRates(services),
  countExpensesByLabel:
    ({services}) =>
    () =>
      countExpensesByLabel(services, 'payWithId'),
  listCsvImports:
    ({services}) =>
    () =>
      listCsvImports(services),
};
