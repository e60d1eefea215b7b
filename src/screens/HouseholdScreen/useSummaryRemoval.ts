import {buildSummaryId, type HouseholdSummary} from '@domain/household/summary';
import {useSubmit} from '@hooks/useSubmit';
import {useUndoableWrite} from '@hooks/useUndoableWrite';
import {
  useRemoveSummaryMutation,
  useRestoreSummaryMutation,
} from '@store/endpoints/householdEndpoints';
import {useTranslation} from 'react-i18next';

/** Returns a function that removes a received summary and then offers Undo. */
export function useSummaryRemoval() {
  const {t} = useTranslation();
  const runUndoableWrite = useUndoableWrite();
  const [removeSummary] = useRemoveSummaryMutation();
  const [restoreSummary] = useRestoreSummaryMutation();

  const {submit} = useSubmit(({senderId, month}: HouseholdSummary) =>
    runUndoableWrite({
      write: () => removeSummary(buildSummaryId(senderId, month)).unwrap(),
      message: t('household.received.removed'),
      undo: removedSummary => restoreSummary(removedSummary).unwrap(),
    }),
  );
  return submit;
}
