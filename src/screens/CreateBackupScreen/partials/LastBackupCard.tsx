import {AppText} from '@components/atoms/AppText';
import {SummaryCard} from '@components/molecules/SummaryCard';
import type {BackupStatus} from '@domain/backup/backupStatus';
import {toCalendarDate} from '@domain/dates/calendarDate';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

export function LastBackupCard({status}: {status: BackupStatus}) {
  const {t} = useTranslation();
  const {formatDayTitle} = useFormatter();
  const {lastBackupAt, pendingChangeCount} = status;
  const noChangeMessage = lastBackupAt
    ? t('backup.create.upToDate')
    : t('backup.create.nothingLogged');
  return (
    <SummaryCard label={t('backup.create.lastBackup')}>
      <AppText variant="tabTitle" color="onBrand">
        {lastBackupAt
          ? formatDayTitle(toCalendarDate(new Date(lastBackupAt)), 'dayMonth')
          : t('backup.create.never')}
      </AppText>
      <AppText variant="bodySmall" color="onBrandMuted">
        {pendingChangeCount > 0
          ? t('backup.create.pending', {count: pendingChangeCount})
          : noChangeMessage}
      </AppText>
    </SummaryCard>
  );
}
