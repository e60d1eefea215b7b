import {Button} from '@components/atoms/Button';
import {Dialog} from '@components/organisms/Dialog';
import type {SerializedAppError} from '@domain/AppError';
import {MAX_SUMMARY_MEGABYTES, SUMMARY_ERROR_CODES} from '@domain/household/importErrors';
import {useTranslation} from 'react-i18next';

interface ImportErrorDialogProps {
  error: SerializedAppError | null;
  isVisible: boolean;
  onClose(): void;
  onRetry(): void;
}

export function ImportErrorDialog({error, isVisible, onClose, onRetry}: ImportErrorDialogProps) {
  const {t} = useTranslation();
  const code = SUMMARY_ERROR_CODES.find(knownCode => knownCode === error?.code) ?? 'unexpected';
  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      title={t('household.import.errorTitle')}
      message={t(`household.import.errors.${code}`, {
        senderName: error?.details.senderName,
        maxMegabytes: MAX_SUMMARY_MEGABYTES,
      })}>
      <Button label={t('household.import.chooseAnother')} onPress={onRetry} />
      <Button variant="muted" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
