import {applyEdit} from '@domain/entity';
import type {CalendarDate, JournalEntry} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';
import {appendJournalText, removeJournalEntry, writeJournalText} from './writeJournalEntry';

export function saveJournalText(
  services: Services,
  {date, text}: Pick<JournalEntry, 'date' | 'text'>,
): Promise<void> {
  return runWrite(services, context => writeJournalText(context, date, text));
}

export function deleteJournalEntry(services: Services, date: CalendarDate): Promise<void> {
  return runWrite(services, async context => {
    const entry = await context.queries.journalEntries.findByDate(date);
    if (entry) {
      await removeJournalEntry(context, entry);
    }
  });
}

/** Undoes `deleteJournalEntry`, keeping any text written since. */
export function restoreJournalText(
  services: Services,
  {date, text}: Pick<JournalEntry, 'date' | 'text'>,
): Promise<void> {
  return runWrite(services, context => appendJournalText(context, date, text));
}

/** Moves the text of `sourceDate` to `targetDate`, after any text that is already there. */
export function moveJournalEntry(
  services: Services,
  {sourceDate, targetDate}: {sourceDate: CalendarDate; targetDate: CalendarDate},
): Promise<void> {
  return runWrite(services, async context => {
    const sourceEntry = await context.queries.journalEntries.findByDate(sourceDate);
    if (!sourceEntry) {
      return;
    }
    await removeJournalEntry(context, sourceEntry);
    await appendJournalText(context, targetDate, sourceEntry.text);
  });
}

/** Clears the `conflict` state of the entry of `date`, which the user has now seen. */
export function acknowledgeJournalConflict(services: Services, date: CalendarDate): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
    const entry = await queries.journalEntries.findByDate(date);
    if (entry?.syncState === 'conflict') {
      await queries.journalEntries.save(applyEdit(entry, {}, now));
    }
  });
}
