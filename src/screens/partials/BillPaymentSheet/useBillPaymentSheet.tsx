import type {Bill} from '@domain/types';
import {useVisibility} from '@hooks/useVisibility';
import {useState} from 'react';

import {BillPaymentSheet} from './BillPaymentSheet';

/**
 * Render `element` anywhere in the component. The sheet keeps the bill as it was when opened,
 * so it settles the occurrence that the user saw, even if the bill advances meanwhile.
 */
export function useBillPaymentSheet() {
  const {isVisible, show, hide} = useVisibility();
  const [bill, setBill] = useState<Bill | null>(null);

  function openSheet(selectedBill: Bill) {
    setBill(selectedBill);
    show();
  }

  const element = bill && <BillPaymentSheet bill={bill} isVisible={isVisible} onClose={hide} />;
  return {isVisible, openSheet, element};
}
