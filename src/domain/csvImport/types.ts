import type {
  CalendarDate,
  CurrencyCode,
  DecimalString,
  Expense,
  Mood,
  TimeOfDay,
} from '@domain/types';

export type DateOrder = 'dmy' | 'mdy';
export type DecimalSeparator = '.' | ',';
export type SpendingSign = 'negative' | 'positive';

/**
 * What a column holds. Expenses require `date`, and `amount` or `outflow`. `type` holds words such
 * as Expense, Credit and Transfer; `status` holds words such as Pending and Declined.
 */
export type CsvField =
  | 'date'
  | 'time'
  | 'amount'
  | 'outflow'
  | 'inflow'
  | 'currency'
  | 'merchant'
  | 'note'
  | 'noteTitle'
  | 'category'
  | 'account'
  | 'kind'
  | 'mood'
  | 'bill'
  | 'type'
  | 'status'
  | 'transactionId';

/** The zero-based column index of each field that the file has. */
export type CsvColumnMapping = Partial<Record<CsvField, number>>;

/** Overrides the detected mapping field by field. Null unmaps the field. */
export type ColumnOverrides = Partial<Record<CsvField, number | null>>;

/** The answers to ambiguities. Each key is the `option` of the ambiguity that it settles. */
export interface CsvReadOptions {
  /** Ignored when the file proves one order, as `31/01/2026` does. */
  dateOrder?: DateOrder;
  /** Ignored when the file proves one separator, as `12,50` does. */
  decimalSeparator?: DecimalSeparator;
  spendingSign?: SpendingSign;
  /** The currency of the rows that name none. */
  currency?: CurrencyCode;
  columnMapping?: ColumnOverrides;
}

/** A cell that a screen can quote in its question. */
export interface CsvExample {
  lineNumber: number;
  exampleValue: string;
}

/** A question that the file leaves open. The provisional rows use `assumedValue`. */
export type CsvAmbiguity = CsvExample &
  (
    | {option: 'dateOrder'; assumedValue: DateOrder}
    | {option: 'decimalSeparator'; assumedValue: DecimalSeparator}
    | {option: 'spendingSign'; assumedValue: SpendingSign}
    | {option: 'currency'}
    | {option: 'columnMapping'; field: 'date' | 'amount'}
  );

/** The fields that the export writes and the reader returns. Absent text is null, never empty. */
export interface CsvExpense {
  /** In the device's time zone when the file gives a UTC offset; otherwise as written. */
  localDate: CalendarDate;
  localTime: TimeOfDay | null;
  /** Positive, within the app's limits, and with the fraction digits of its currency. */
  amount: DecimalString;
  merchant: string | null;
  note: string | null;
  categoryName: string | null;
  /** The pay-with source. */
  accountName: string | null;
  kindName: string | null;
  billName: string | null;
  mood: Mood | null;
}

export type CsvExportRow = CsvExpense &
  Pick<Expense, 'id' | 'currency' | 'homeAmount' | 'homeCurrency'>;

export interface CsvExpenseRow extends CsvExpense {
  /** The one-based physical line on which the row starts. Unique within a file. */
  lineNumber: number;
  /** Null only while the result has a `currency` ambiguity. */
  currency: CurrencyCode | null;
  /** The exporter's id, comparable within one `formatName`. See `CsvReadResult.isAppExport`. */
  transactionId: string | null;
}

export interface CsvMoodRow {
  lineNumber: number;
  localDate: CalendarDate;
  localTime: TimeOfDay | null;
  /** Free text in lower case. `findDefaultMoodMapping` suggests its mood. */
  moodName: string;
  /** The title and the note as plain text. */
  note: string | null;
}

export type CsvSkipReason =
  /** Includes refunds. */
  | 'income'
  /** Between the user's own accounts, including exchanges and card repayments. */
  | 'transfer'
  /** A starting balance or a balance correction. */
  | 'adjustment'
  | 'pending'
  /** Declined, failed or reverted. */
  | 'cancelled'
  /** Scheduled and not yet paid. */
  | 'planned'
  /** The parts of the split are rows of their own. */
  | 'splitParent'
  /** A total or a daily balance. */
  | 'summary'
  | 'zeroAmount';

export type CsvRowErrorCode =
  | 'dateInvalid'
  | 'amountInvalid'
  | 'amountTooLarge'
  | 'amountTooPrecise'
  | 'currencyUnknown'
  /** The amounts have no sign, and the type is neither spending nor income. */
  | 'typeUnknown'
  | 'moodMissing'
  /** An unquoted delimiter has shifted the cells. */
  | 'tooManyCells';

export interface CsvUnreadableRow {
  lineNumber: number;
  reason: 'unreadable';
  errorCode: CsvRowErrorCode;
  /** The rejected text, which may be empty. */
  value: string;
}

export type CsvSkippedRow = {lineNumber: number; reason: CsvSkipReason} | CsvUnreadableRow;

export interface CsvColumn {
  /** Empty when the column has no header. */
  header: string;
  /** The first value in the column. Empty when the first rows have none. */
  exampleValue: string;
}

/**
 * Every non-blank row below the header is in exactly one of the three row lists, in file order.
 * While `ambiguities` has items the rows are provisional and must not be imported: ask, then read
 * again with the answers. With a `columnMapping` ambiguity all three lists are empty.
 */
export interface CsvReadResult {
  /** The app or bank that the header identifies, such as `'YNAB'`. */
  formatName: string | null;
  /** True for this app's export, whose `transactionId` is the id of the exported expense. */
  isAppExport: boolean;
  /** All columns in file order, for mapping by hand. */
  columns: CsvColumn[];
  columnMapping: CsvColumnMapping;
  expenseRows: CsvExpenseRow[];
  /** Only a Daylio file has mood rows, and it has no expense rows. */
  moodRows: CsvMoodRow[];
  skippedRows: CsvSkippedRow[];
  ambiguities: CsvAmbiguity[];
}

/** The codes of the AppErrors that reject a whole file, besides `fileTooLarge`. */
export type CsvErrorCode =
  /** xlsx, xls, ods or numbers: it must be saved as CSV. */
  | 'csvIsWorkbook'
  /** A ZIP archive that contains CSV files: it must be extracted. */
  | 'csvIsZipArchive'
  /** No content, or a header with no rows. */
  | 'csvEmpty'
  /** Not CSV: no header, and no row with a date and a number. */
  | 'csvTableNotFound'
  /** `details.lineNumber` is the first line of the row whose quotation mark is never closed. */
  | 'csvQuoteUnclosed';
