import {findSettledDueDate} from '@domain/bills/occurrences';
import type {Bill} from '@domain/types';

import {useExpenseField} from './useExpenseField';

/** Returns the due date that the expense settles, and its setter. It follows `localDate` until set. */
export function useSettledDueDate(bill: Bill) {
  const [localDate] = useExpenseField('localDate');
  const [chosenDueDate, setChosenDueDate] = useExpenseField('billDueDate');
  return [chosenDueDate ?? findSettledDueDate(bill, localDate), setChosenDueDate] as const;
}
