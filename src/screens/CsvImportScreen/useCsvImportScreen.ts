import {useDiscardConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import type {CsvImport} from '@domain/csvImport/importHistory';
import {useLongOperation} from '@hooks/useLongOperation';
import {useVisibility} from '@hooks/useVisibility';
import {usePreventRemove} from '@react-navigation/native';
import {useImportCsvMutation} from '@store/endpoints/csvEndpoints';
import type {ImportRequest} from '@useCases/csv/importCsv';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCsvDraft} from './useCsvDraft';
import {useImportUndo} from './useImportUndo';

export function useCsvImportScreen() {
  const {t} = useTranslation();
  const showToast = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const [importCsv] = useImportCsvMutation();
  const [completedImport, setCompletedImport] = useState<CsvImport | null>(null);
  const columnsStep = useVisibility();
  const draftState = useCsvDraft();
  const {draft, reading, discardDraft} = draftState;
  const closeResult = () => setCompletedImport(null);
  const {undoing, requestUndo} = useImportUndo(closeResult);
  const [submittedPlan, setSubmittedPlan] = useState<ImportRequest['plan']>();

  const importing = useLongOperation(
    async (reportProgress, request: Omit<ImportRequest, 'reportProgress'>) => {
      setSubmittedPlan(request.plan);
      setCompletedImport(await importCsv({...request, reportProgress}).unwrap());
      discardDraft();
      showToast({message: t('csv.result.toast')});
    },
  );

  const operations = {reading, importing, undoing};
  const runningName = (['reading', 'importing', 'undoing'] as const).find(
    name => operations[name].isRunning,
  );

  /** Back leaves the current step, not the screen. */
  async function leaveStep() {
    if (runningName) {
      operations[runningName].cancel();
    } else if (columnsStep.isVisible) {
      columnsStep.hide();
    } else if (!draft?.hasUserInput || (await confirmDiscard())) {
      discardDraft();
    }
  }

  usePreventRemove(draft !== null || runningName !== undefined, leaveStep);

  return {
    ...draftState,
    operations,
    runningName,
    hasImportError: importing.error !== null && submittedPlan === draft?.plan,
    columnsStep,
    completedImport,
    closeResult,
    requestUndo,
  };
}
