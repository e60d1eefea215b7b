import type {Expense, Mood, ReceiptDraft} from '@domain/types';

import type {ExpenseLabelIds} from './suggestions';

type RequiredFields = Pick<Expense, 'id' | 'amount' | 'currency' | 'localDate' | 'localTime'>;
type OptionalFields = Partial<
  Pick<Expense, 'merchant' | 'kindId' | 'payWithId' | 'billId' | 'billDueDate' | 'note' | 'source'>
>;

/** The caller generates `id` once, so submitting the same input twice writes one row. */
export interface ExpenseInput extends RequiredFields, OptionalFields {
  /** Saved as Other when absent. */
  categoryId?: string | null;
  /** When absent, the latest mood of the day. Null stores no mood. */
  mood?: Mood | null;
  receipt?: ReceiptDraft | null;
}

/** The initial values of the expense form. */
export type ExpensePrefill = Partial<Omit<ExpenseInput, 'id'>>;

/** A purchase made often enough to be offered as a one-tap prefill. */
export interface FrequentPurchase extends Pick<Expense, 'amount' | 'currency'>, ExpenseLabelIds {
  merchant: string;
}

/** A stored expense with the values behind its links. It is also a valid ExpenseInput. */
export interface ExpenseDetails extends Expense {
  mood: Mood | null;
  receipt: ReceiptDraft | null;
}
