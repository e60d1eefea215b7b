import {useToast} from '@components/organisms/Toast';
import {buildSummaryId, type HouseholdSummary} from '@domain/household/summary';
import {useSubmit} from '@hooks/useSubmit';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {
  useRemoveSummaryMutation,
  useRestoreSummaryMutation,
} from '@store/endpoints/householdEndpoints';
import {useTranslation} from 'react-i18next';

/** Returns a function that removes a received summary and then offers Undo. */
export function useSummaryRemoval() {
  const {t} = useTranslation();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  const [removeSummary] = useRemoveSummaryMutation();
  const [restoreSummary] = useRestoreSummaryMutation();

  async function removeWithUndo({senderId, month}: HouseholdSummary) {
    const removedSummary = await removeSummary(buildSummaryId(senderId, month)).unwrap();
    showToast({
      message: t('household.received.removed'),
      action: {
        label: t('common.undo'),
        onPress: () => runWrite(() => restoreSummary(removedSummary).unwrap()),
      },
    });
  }

  return useSubmit((summary: HouseholdSummary) => runWrite(() => removeWithUndo(summary))).submit;
}
