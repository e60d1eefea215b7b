import type {CalendarDate, DateRange, Expense, Mood, SpendingTotal, TimeOfDay} from '@domain/types';

/** An expense matches when it meets every criterion that is set. Null in a list means "none". */
export interface ExpenseFilter extends Partial<DateRange> {
  /** Matches the merchant, the note or the journal text of the expense's day. */
  searchText?: string;
  categoryIds?: string[];
  kindIds?: (string | null)[];
  payWithIds?: (string | null)[];
  moods?: (Mood | null)[];
  billId?: string;
  ids?: string[];
  dates?: CalendarDate[];
  /** Inclusive bounds. The range wraps past midnight when `endTime` is before `startTime`. */
  timeRange?: {startTime: TimeOfDay; endTime: TimeOfDay};
  isBillPayment?: boolean;
}

/** The sort key of the history, newest first. A page starts after its cursor. */
export type ExpenseCursor = Pick<Expense, 'localDate' | 'occurredAt' | 'id'>;

/** The fields that a list row shows. */
export interface ExpenseSummary
  extends
    ExpenseCursor,
    Pick<Expense, 'amount' | 'currency' | 'homeAmount' | 'merchant' | 'localTime' | 'categoryId'> {
  mood: Mood | null;
}

export interface ExpensePage {
  expenses: ExpenseSummary[];
  /** Null on the last page. */
  nextCursor: ExpenseCursor | null;
  /** The complete total of the page's last day, which may continue on the next page. */
  lastDayTotal: SpendingTotal | null;
}
