import {applyEdit} from '@domain/entity';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';

/** Links an expense to the journal of its day, or unlinks it until the user links it again. */
export function setJournalLink(
  services: Services,
  {expenseId, isLinked}: {expenseId: string; isLinked: boolean},
): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
    const expense = await queries.expenses.getById(expenseId);
    const entry = isLinked ? await queries.journalEntries.findByDate(expense.localDate) : null;
    await queries.expenses.save(
      applyEdit(expense, {journalEntryId: entry?.id ?? null, isJournalUnlinked: !isLinked}, now),
    );
  });
}
