import {Callout} from '@components/molecules/Callout';
import {isBackupSuggested} from '@domain/backup/backupStatus';
import {toCalendarDate} from '@domain/dates/calendarDate';
import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {useToday} from '@hooks/useDeviceState';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {useFindOldestPendingTimestampQuery} from '@store/endpoints/backupEndpoints';
import {useTranslation} from 'react-i18next';

/** The journal is left out of the phone's own backups, so Today suggests one. */
export function BackupSuggestion() {
  const {t} = useTranslation();
  const {formatRecentDate} = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const {data: oldestPendingAt} = useFindOldestPendingTimestampQuery();
  if (!oldestPendingAt) {
    return null;
  }
  const oldestPendingDate = toCalendarDate(new Date(oldestPendingAt));
  if (!isBackupSuggested(oldestPendingDate, today)) {
    return null;
  }
  return (
    <Callout
      icon={faBoxArchive}
      message={t('backup.suggestion.message', {
        date: formatRecentDate(oldestPendingDate, 'dayMonth'),
      })}
      action={{
        label: t('backup.suggestion.action'),
        onPress: () => navigation.navigate('CreateBackup'),
      }}
    />
  );
}
