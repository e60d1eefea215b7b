import type {DecimalString} from '@domain/types';

/** The right side of `IN` for a list bound as one JSON array parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** The SQL form of `createLaterTimestamp(?, updatedAt)`. */
export const LATER_TIMESTAMP =
  "max(?, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds'))";

/** The assignments that mark a row as edited at the bound timestamp. A `conflict` state remains. */
export const EDIT_STAMP = `updatedAt = ${LATER_TIMESTAMP},
  syncState = iif(syncState = 'clean', 'pending', syncState)`;

/** The id of the journal entry on the date of a row of `expenses`, or null. */
export const DAY_JOURNAL_ENTRY_ID =
  '(SELECT id FROM journalEntries WHERE date = expenses.localDate)';

/** True for a row whose `moodEntryId` refers to no row of `moodEntries`. */
export const HAS_ORPHAN_MOOD_LINK =
  'moodEntryId IS NOT NULL AND moodEntryId NOT IN (SELECT id FROM moodEntries)';

export const LATEST_MOOD_FIRST = 'ORDER BY createdAt DESC, id DESC';

/** Returns the subquery for `column` of the latest mood entry on the date `dateExpression`. */
export function buildLatestMoodSql(column: 'id' | 'mood', dateExpression: string): string {
  return `(SELECT ${column} FROM moodEntries WHERE moodEntries.date = ${dateExpression}
    ${LATEST_MOOD_FIRST} LIMIT 1)`;
}

/** Returns the digits of `amount` × 1000. SQLite stores the text as an exact integer. */
export function toThousandths(amount: DecimalString): string {
  const [integerDigits, fractionDigits = ''] = amount.split('.');
  return integerDigits + fractionDigits.padEnd(3, '0');
}

/** Returns SQL that renders the non-negative integer expression `thousandths` as a DecimalString. */
export function buildDecimalSql(thousandths: string): string {
  return `rtrim(rtrim(printf('%d.%03d', ${thousandths} / 1000, ${thousandths} % 1000), '0'), '.')`;
}

/** Aggregates rows of `expenses` into the fields of SpendingTotal. */
export const SPENDING_TOTAL_COLUMNS = `
  ${buildDecimalSql('sum(homeThousandths)')} AS total,
  count(*) AS expenseCount,
  count(*) - count(homeThousandths) AS unconvertedCount`;
