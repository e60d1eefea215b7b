import {useToast} from '@components/organisms/Toast';
import {useLongOperation} from '@hooks/useLongOperation';
import type {ExportMethod} from '@services/FileTransfer';
import {useExportBackupMutation} from '@store/endpoints/backupEndpoints';
import {useTranslation} from 'react-i18next';

const EXPLAINED_ERROR_CODES = ['fileTooLarge', 'archiveRecordTooLarge'] as const;

export function useCreateBackup() {
  const {t} = useTranslation();
  const showToast = useToast();
  const [exportBackup] = useExportBackupMutation();

  const {error, ...operation} = useLongOperation(async (reportProgress, method: ExportMethod) => {
    if ((await exportBackup({method, reportProgress}).unwrap()) === 'completed') {
      showToast({message: t('backup.create.completed')});
    }
  });

  const errorKey = EXPLAINED_ERROR_CODES.find(code => code === error?.code) ?? 'error';
  return {...operation, errorMessage: error && t(`backup.create.${errorKey}`, error.details)};
}
