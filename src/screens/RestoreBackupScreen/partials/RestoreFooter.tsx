import {Button} from '@components/atoms/Button';
import {ErrorText} from '@components/molecules/ErrorText';
import type {SerializedAppError} from '@domain/AppError';
import {hasChanges, type ImportSummary} from '@domain/backup/importSummary';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {describeRestoreError} from '../mappers';

interface RestoreFooterProps {
  summary: ImportSummary;
  error: SerializedAppError | null;
  isBusy: boolean;
  onRestore(): void;
}

export function RestoreFooter({summary, error, isBusy, onRestore}: RestoreFooterProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // An empty journal takes the settings even from a backup without rows.
  const canRestore = hasChanges(summary.countsByTable) || summary.target === 'emptyJournal';
  return (
    <>
      <ErrorText message={error && describeRestoreError(error, t).message} />
      {canRestore ? (
        <Button
          label={error ? t('common.retry') : t('backup.restore.submit')}
          isBusy={isBusy}
          onPress={onRestore}
        />
      ) : (
        <Button label={t('common.done')} isBusy={isBusy} onPress={navigation.goBack} />
      )}
    </>
  );
}
