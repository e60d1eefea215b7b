import {useToast} from '@components/organisms/Toast';
import type {RepairFinding} from '@domain/repair/repairFindings';
import type {CurrencyCode} from '@domain/types';
import {useUndoableWrite} from '@hooks/useUndoableWrite';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useNavigation} from '@react-navigation/native';
import {
  useFixRepairIssueMutation,
  useSetRepairIssueStatusMutation,
} from '@store/endpoints/repairEndpoints';
import {useTranslation} from 'react-i18next';

/** The Fix and Ignore actions. The Fix of a missing rate calls `requestRate`. */
export function useFindingActions(requestRate: (currency: CurrencyCode) => void) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  const runUndoableWrite = useUndoableWrite();
  const [fixRepairIssue] = useFixRepairIssueMutation();
  const [setStatus] = useSetRepairIssueStatusMutation();

  function fixFinding(finding: RepairFinding) {
    if (finding.kind === 'missingRate') {
      requestRate(finding.currency);
    } else if (finding.kind === 'pendingChange') {
      navigation.navigate('CreateBackup');
    } else {
      runWrite(async () => {
        await fixRepairIssue(finding).unwrap();
        showToast({message: t(`repair.${finding.kind}.fixed`)});
      });
    }
  }

  function reopenFinding(finding: RepairFinding) {
    runWrite(() => setStatus({finding, status: 'open'}).unwrap());
  }

  function ignoreFinding(finding: RepairFinding) {
    runUndoableWrite({
      write: () => setStatus({finding, status: 'ignored'}).unwrap(),
      message: t('repair.ignored'),
      undo: () => setStatus({finding, status: 'open'}).unwrap(),
    });
  }

  return {fixFinding, ignoreFinding, reopenFinding};
}
