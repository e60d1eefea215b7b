import {useController} from 'react-hook-form';

import type {BillFormValues} from './billFormValues';

/** Returns one field of the bill form. Only the caller renders on a change. */
export function useBillField<Name extends keyof BillFormValues>(name: Name) {
  return useController<BillFormValues, Name>({name}).field;
}
