import type {CalendarDate} from '@domain/types';
import {
  useMarkSubscriptionUsedMutation,
  useUpdateBillMutation,
} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';

import {useUndoableWrite} from './useUndoableWrite';

/** Returns the function that records today as the last use of a subscription, with Undo. */
export function useUsageRecorder() {
  const {t} = useTranslation();
  const runUndoableWrite = useUndoableWrite();
  const [markSubscriptionUsed] = useMarkSubscriptionUsedMutation();
  const [updateBill] = useUpdateBillMutation();

  return (billId: string, previousLastUsedAt: CalendarDate | null) =>
    runUndoableWrite({
      write: () => markSubscriptionUsed(billId).unwrap(),
      message: t('bills.usage.marked'),
      undo: () => updateBill({id: billId, lastUsedAt: previousLastUsedAt}).unwrap(),
    });
}
