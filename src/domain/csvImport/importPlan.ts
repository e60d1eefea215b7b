import type {CurrencyCode, DateRange} from '@domain/types';

import type {BillLink} from './billLinks';
import type {LikelyDuplicate} from './duplicates';
import type {ExpenseRowSummary} from './expenseRowSummary';
import type {LabelMatch} from './labelMatches';
import {findDefaultMoodMapping, type MoodMapping} from './moodMapping';
import type {RecurringPayment} from './recurringPayments';
import type {CsvExpenseRow, CsvMoodRow, CsvReadResult, CsvSkippedRow} from './types';

export interface PlannedExpense extends CsvExpenseRow {
  id: string;
  currency: CurrencyCode;
}

export interface PlannedMood extends CsvMoodRow {
  id: string;
}

/** `alreadyImported` includes the rows that the user deleted after importing them. */
export type ExcludedRow = CsvSkippedRow | {lineNumber: number; reason: 'alreadyImported'};

export interface ExpenseImportPlan {
  type: 'expenses';
  /** The rows that are always imported. Likely duplicates are not among them. */
  expenses: PlannedExpense[];
  /** Of `expenses`. */
  summary: ExpenseRowSummary;
  duplicates: LikelyDuplicate[];
  excludedRows: ExcludedRow[];
  categories: LabelMatch[];
  kinds: LabelMatch[];
  payWithSources: LabelMatch[];
  billLinks: BillLink[];
  recurringPayments: RecurringPayment[];
}

export interface MoodImportPlan {
  type: 'moods';
  /** Oldest first. */
  moods: PlannedMood[];
  range: DateRange | null;
  noteCount: number;
  /** Most frequent first. */
  moodNames: {name: string; rowCount: number}[];
  excludedRows: ExcludedRow[];
}

/** What importing a file would write. Planning changes nothing. */
export type ImportPlan = ExpenseImportPlan | MoodImportPlan;

export interface CsvPreview extends Pick<
  CsvReadResult,
  'formatName' | 'columns' | 'columnMapping' | 'ambiguities'
> {
  /** Null while `ambiguities` has items. */
  plan: ImportPlan | null;
}

/** What the user can change in the preview. */
export interface ImportChoices {
  includedDuplicateIds: ReadonlySet<string>;
  linkedBillIds: ReadonlySet<string>;
  /** The keys of the recurring payments that become bills. */
  newBillKeys: ReadonlySet<string>;
  /** By the key of a LabelMatch. Null creates the category. */
  categoryIdByKey: ReadonlyMap<string, string | null>;
  /** Null for a name whose mood the user has yet to choose. */
  moodMappingByName: ReadonlyMap<string, MoodMapping | null>;
}

export function createDefaultChoices(plan: ImportPlan): ImportChoices {
  const {
    billLinks = [],
    recurringPayments = [],
    categories = [],
  } = plan.type === 'expenses' ? plan : {};
  const moodNames = plan.type === 'moods' ? plan.moodNames : [];
  return {
    includedDuplicateIds: new Set(),
    linkedBillIds: new Set(billLinks.map(({bill}) => bill.id)),
    newBillKeys: new Set(
      recurringPayments.filter(({isLikelyBill}) => isLikelyBill).map(({key}) => key),
    ),
    categoryIdByKey: new Map(categories.map(({key, labelId}) => [key, labelId])),
    moodMappingByName: new Map(moodNames.map(({name}) => [name, findDefaultMoodMapping(name)])),
  };
}

export function listIncludedDuplicates(
  {duplicates}: ExpenseImportPlan,
  {includedDuplicateIds}: ImportChoices,
): PlannedExpense[] {
  return duplicates.map(({expense}) => expense).filter(({id}) => includedDuplicateIds.has(id));
}
