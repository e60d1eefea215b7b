/** A decimal number in plain notation, such as `'24.50'`. */
export type DecimalString = string;
/** An ISO 4217 code, such as `'EUR'`. */
export type CurrencyCode = string;
/** A day with no time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A month with no time zone, as `YYYY-MM`. */
export type CalendarMonth = string;
/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;
/** An instant in UTC, in the format of `Date.prototype.toISOString`. */
export type Timestamp = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const MOODS = [
  'calm',
  'happy',
  'celebrating',
  'stressed',
  'sad',
  'anxious',
  'bored',
  'tired',
] as const;
export const SYNC_STATES = ['clean', 'pending', 'conflict'] as const;
export const EXPENSE_SOURCES = ['manual', 'receipt', 'billPayment'] as const;
export const PAY_WITH_TYPES = ['cash', 'card', 'bank', 'wallet', 'other'] as const;
export const BILL_TYPES = ['bill', 'subscription', 'commitment'] as const;
export const CADENCES = ['weekly', 'monthly', 'quarterly', 'yearly'] as const;

export type Mood = (typeof MOODS)[number];
export type SyncState = (typeof SYNC_STATES)[number];
type ExpenseSource = (typeof EXPENSE_SOURCES)[number];
export type PayWithType = (typeof PAY_WITH_TYPES)[number];
export type BillType = (typeof BILL_TYPES)[number];
export type Cadence = (typeof CADENCES)[number];

/** A row that the user can edit, and that a backup merges by `id` and `updatedAt`. */
export interface Entity {
  id: string;
  updatedAt: Timestamp;
  /** `pending` means changed since the last full backup. */
  syncState: SyncState;
}

/** The USD rates at save time. A rate is null until the rate table has one. */
export interface RateSnapshot {
  usdRate: DecimalString | null;
  originalHomeCurrency: CurrencyCode;
  originalHomeUsdRate: DecimalString | null;
}

export interface Conversion extends RateSnapshot {
  /** Null while a rate is missing. */
  homeAmount: DecimalString | null;
  /** The currency of `homeAmount`. */
  homeCurrency: CurrencyCode;
  /** Units of `homeCurrency` for one unit of the expense's currency. */
  rateUsed: DecimalString | null;
}

export interface Expense extends Entity, Conversion {
  amount: DecimalString;
  currency: CurrencyCode;
  merchant: string | null;
  occurredAt: Timestamp;
  /** The date where the user was at save time. Every grouping uses it. */
  localDate: CalendarDate;
  /** Null when the time is unknown, as in an autopay payment or a date-only CSV row. */
  localTime: TimeOfDay | null;
  categoryId: string;
  kindId: string | null;
  payWithId: string | null;
  moodEntryId: string | null;
  billId: string | null;
  /** The occurrence settled. Set on every bill payment, and kept when the bill is deleted. */
  billDueDate: CalendarDate | null;
  /** The `billId` before that bill was deleted. Restoring the bill links the payment again. */
  deletedBillId: string | null;
  journalEntryId: string | null;
  /** True after the user unlinks the expense from the journal; auto-linking then skips it. */
  isJournalUnlinked: boolean;
  receiptId: string | null;
  note: string | null;
  source: ExpenseSource;
  createdAt: Timestamp;
}

export interface Category extends Entity {
  name: string;
  /** A key of the category icon catalog, such as `'basketShopping'`. */
  icon: string;
  /** A key of the category palette, such as `'green'`. */
  color: string;
  isDefault: boolean;
  archived: boolean;
}

export interface SpendingKind extends Entity {
  name: string;
  archived: boolean;
}

export interface PayWithSource extends Entity {
  name: string;
  normalizedName: string;
  type: PayWithType;
  archived: boolean;
}

export interface MoodEntry extends Entity {
  date: CalendarDate;
  mood: Mood;
  /** An integer from 1 to 5. */
  intensity: number;
  /** Orders the entries of one date; the latest is the mood of that day. */
  createdAt: Timestamp;
}

export interface JournalEntry extends Entity {
  date: CalendarDate;
  text: string;
  moodEntryId: string | null;
}

export interface Bill extends Entity {
  name: string;
  type: BillType;
  expectedAmount: DecimalString;
  currency: CurrencyCode;
  cadence: Cadence;
  /** Every due date is a whole number of cadences from this date. */
  anchorDate: CalendarDate;
  nextDueDate: CalendarDate;
  /** An integer from 0 to 14. */
  reminderDaysBefore: number;
  lastUsedAt: CalendarDate | null;
  active: boolean;
  autopay: boolean;
  categoryId: string;
}

export interface Receipt extends Entity {
  /** The photo's path relative to the photo directory, whose own path changes on iOS updates. */
  imageUri: string;
  rawText: string;
  parsedMerchant: string | null;
  parsedAmount: DecimalString | null;
  parsedDate: CalendarDate | null;
  /** From 0 to 1. */
  confidence: number;
}

/** A receipt whose photo is in app storage and whose row is written with its expense. */
export type ReceiptDraft = Omit<Receipt, 'updatedAt' | 'syncState'>;

/** `id` equals `currency`, so two journals merge their rates by currency. */
export interface ExchangeRate extends Entity {
  base: 'USD';
  currency: CurrencyCode;
  /** Units of `currency` for one USD. */
  rate: DecimalString;
  fetchedAt: Timestamp;
  manual: boolean;
}

/** A sum in the home currency. */
export interface SpendingTotal {
  total: DecimalString;
  expenseCount: number;
  /** The expenses that `total` omits because they have no exchange rate. */
  unconvertedCount: number;
}

export interface DailyTotal extends SpendingTotal {
  date: CalendarDate;
  /** `total` without bill payments. Daily statistics use it. */
  nonBillTotal: DecimalString;
}
