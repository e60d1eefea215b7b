import {useToast} from '@components/organisms/Toast';
import {type SerializedAppError, serializeError} from '@domain/AppError';
import type {CalendarMonth} from '@domain/types';
import {useSubmit} from '@hooks/useSubmit';
import {useVisibility} from '@hooks/useVisibility';
import {useImportSummaryMutation} from '@store/endpoints/householdEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export function useSummaryImport(onImported: (month: CalendarMonth) => void) {
  const {t} = useTranslation();
  const showToast = useToast();
  const [importSummary] = useImportSummaryMutation();
  const [error, setError] = useState<SerializedAppError | null>(null);
  const errorDialog = useVisibility();

  const {submit: pickSummary} = useSubmit(async () => {
    errorDialog.hide();
    const result = await importSummary();
    if (result.error) {
      setError(serializeError(result.error));
      errorDialog.show();
    } else if (result.data) {
      const {senderName, month} = result.data.summary;
      const outcome = result.data.isReplacement ? 'replaced' : 'added';
      showToast({message: t(`household.import.${outcome}`, {senderName})});
      onImported(month);
    }
  });

  return {
    pickSummary,
    errorDialogProps: {error, isVisible: errorDialog.isVisible, onClose: errorDialog.hide},
  };
}
