import type {DecimalString} from '@domain/types';

/** The right side of `IN` for a list bound as one JSON array parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** The SQL form of `createLaterTimestamp(?, updatedAt)`. */
export const LATER_TIMESTAMP =
  "max(?, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds'))";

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
