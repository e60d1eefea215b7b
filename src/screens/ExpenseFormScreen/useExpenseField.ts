import {useController} from 'react-hook-form';

import type {ExpenseFormValues} from './expenseFormValues';

/** Returns one value of the expense form and its setter. Only the caller renders on a change. */
export function useExpenseField<Name extends keyof ExpenseFormValues>(name: Name) {
  const {field} = useController<ExpenseFormValues, Name>({name});
  const setValue: (value: ExpenseFormValues[Name]) => void = field.onChange;
  return [field.value, setValue] as const;
}
