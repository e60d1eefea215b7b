import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {BillDetails} from '@useCases/bills/loadBillDetails';
import {useEffect, useRef} from 'react';

/** Closes the screen when the bill that it showed becomes null. A bill that never loaded does not. */
export function useCloseAfterDeletion(details: BillDetails | null | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasLoaded = useRef(false);

  useEffect(() => {
    if (details) {
      hasLoaded.current = true;
    } else if (details === null && hasLoaded.current && isFocused) {
      navigation.goBack();
    }
  }, [details, isFocused, navigation]);
}
