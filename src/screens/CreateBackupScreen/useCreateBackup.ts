import {useToast} from '@components/organisms/Toast';
import {useLongOperation} from '@hooks/useLongOperation';
import type {ExportMethod} from '@services/FileTransfer';
import {useExportBackupMutation} from '@store/endpoints/backupEndpoints';
import {useTranslation} from 'react-i18next';

export function useCreateBackup() {
  const {t} = useTranslation();
  const showToast = useToast();
  const [exportBackup] = useExportBackupMutation();

  const {error, ...operation} = useLongOperation(async (reportProgress, method: ExportMethod) => {
    if ((await exportBackup({method, reportProgress}).unwrap()) === 'completed') {
      showToast({message: t('backup.create.completed')});
    }
  });

  const errorKey = error?.code === 'fileTooLarge' ? 'tooLarge' : 'error';
  return {...operation, errorMessage: error && t(`backup.create.${errorKey}`, error.details)};
}
