import {Callout} from '@components/molecules/Callout';
import {ErrorText} from '@components/molecules/ErrorText';
import {ExportButtons} from '@components/molecules/ExportButtons';
import {ProgressCard} from '@components/organisms/ProgressCard';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faLockOpen} from '@fortawesome/free-solid-svg-icons/faLockOpen';
import {useLoadBackupOverviewQuery} from '@store/endpoints/backupEndpoints';
import {useTranslation} from 'react-i18next';

import {BackupContents} from './partials/BackupContents';
import {LastBackupCard} from './partials/LastBackupCard';
import {useCreateBackup} from './useCreateBackup';

export function CreateBackupScreen() {
  const {t} = useTranslation();
  const query = useLoadBackupOverviewQuery();
  const {start, cancel, isRunning, fraction, errorMessage} = useCreateBackup();

  if (isRunning) {
    return (
      <StackScreenLayout title={t('backup.create.title')}>
        <ProgressCard
          icon={faBoxArchive}
          title={t('backup.create.progress')}
          message={t('backup.keepOpen')}
          fraction={fraction}
          onCancel={cancel}
        />
      </StackScreenLayout>
    );
  }
  return (
    <StackScreenLayout
      title={t('backup.create.title')}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <ExportButtons shareLabel={t('backup.create.share')} onExport={start} />
        </>
      }>
      <QueryView query={query} skeleton={{cardHeights: [124]}}>
        {overview => (
          <>
            <LastBackupCard status={overview} />
            <Callout tone="neutral" icon={faLockOpen} message={t('backup.create.notEncrypted')} />
            <BackupContents rowCounts={overview.rowCounts} />
          </>
        )}
      </QueryView>
    </StackScreenLayout>
  );
}
