import {useAdvanceBillMutation, useListBillIdsToAdvanceQuery} from '@store/endpoints/billEndpoints';
import {useCallback, useEffect} from 'react';

import {useAppStateListener} from './useAppStateListener';
import {useToday} from './useDeviceState';

/** Records due autopay payments at launch, when the date changes and after any change to a bill. */
export function useAutopay(): void {
  const {currentData: billIds} = useListBillIdsToAdvanceQuery(useToday());
  const [advanceBill] = useAdvanceBillMutation();

  const advanceBills = useCallback(() => {
    billIds?.forEach(billId => advanceBill(billId));
  }, [advanceBill, billIds]);

  useEffect(advanceBills, [advanceBills]);

  // A bill whose write was rejected is still in `billIds`.
  useAppStateListener(appState => {
    if (appState === 'active') {
      advanceBills();
    }
  });
}
