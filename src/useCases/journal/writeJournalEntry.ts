import {applyEdit, createEditStamp} from '@domain/entity';
import {mergeJournalTexts} from '@domain/journal/mergeJournalTexts';
import type {CalendarDate, JournalEntry} from '@domain/types';

import type {WriteContext} from '../writeContext';

/** Replaces the text of `date`. The first write creates the entry and links that day's expenses. */
export async function writeJournalText(
  {queries, now, generateId}: WriteContext,
  date: CalendarDate,
  text: string,
): Promise<void> {
  const entry = await queries.journalEntries.findByDate(date);
  if (entry) {
    await queries.journalEntries.save(applyEdit(entry, {text}, now));
    return;
  }
  const id = generateId();
  const moodEntry = await queries.moodEntries.findLatestByDate(date);
  await queries.journalEntries.save({
    id,
    date,
    text,
    moodEntryId: moodEntry?.id ?? null,
    ...createEditStamp(now),
  });
  await queries.expenses.updateMatching(
    {localDate: date, isJournalUnlinked: false},
    {journalEntryId: id},
    now,
  );
}

/** Adds `text` below the text of `date`, and overwrites nothing. */
export async function appendJournalText(
  context: WriteContext,
  date: CalendarDate,
  text: string,
): Promise<void> {
  const entry = await context.queries.journalEntries.findByDate(date);
  await writeJournalText(context, date, mergeJournalTexts(entry?.text ?? '', text));
}

/** Deletes `entry` and clears the links to it. */
export async function removeJournalEntry(
  {queries, now}: WriteContext,
  entry: JournalEntry,
): Promise<void> {
  await queries.journalEntries.deleteByIds([entry.id], now);
  await queries.expenses.updateMatching(
    {localDate: entry.date, journalEntryId: entry.id},
    {journalEntryId: null},
    now,
  );
}
