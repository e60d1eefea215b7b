import {OTHER_CATEGORY_ID} from '@data/builtInLabels';

export const SUGGESTION_HISTORY_COUNT = 5;
const MIN_OCCURRENCE_COUNT = 3;

export interface ExpenseLabelIds {
  categoryId: string | null;
  kindId: string | null;
  payWithId: string | null;
}

function findRecurringId(ids: readonly (string | null)[]): string | null {
  return ids.find(id => ids.filter(other => other === id).length >= MIN_OCCURRENCE_COUNT) ?? null;
}

/** Returns each id that appears in at least 3 of `recentExpenses`, the last 5 at one merchant. */
export function suggestLabelIds(recentExpenses: readonly ExpenseLabelIds[]): ExpenseLabelIds {
  const categoryId = findRecurringId(recentExpenses.map(expense => expense.categoryId));
  return {
    // An empty category already saves as Other.
    categoryId: categoryId === OTHER_CATEGORY_ID ? null : categoryId,
    kindId: findRecurringId(recentExpenses.map(expense => expense.kindId)),
    payWithId: findRecurringId(recentExpenses.map(expense => expense.payWithId)),
  };
}
