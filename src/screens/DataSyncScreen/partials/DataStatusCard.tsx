import {AppText} from '@components/atoms/AppText';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {SummaryStats} from '@components/molecules/SummaryStats';
import {toCalendarDate} from '@domain/dates/calendarDate';
import type {Timestamp} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import type {DataStatus} from '@useCases/repair/loadDataStatus';
import {useTranslation} from 'react-i18next';

export function DataStatusCard({status}: {status: DataStatus}) {
  const {t} = useTranslation();
  const {formatDayTitle, formatInteger} = useFormatter();

  function formatEventDay(timestamp: Timestamp | null): string {
    return timestamp === null
      ? t('repair.status.never')
      : formatDayTitle(toCalendarDate(new Date(timestamp)), 'dayMonth');
  }

  return (
    <SummaryCard label={t('repair.status.lastBackup')}>
      <AppText variant="tabTitle" color="onBrand">
        {formatEventDay(status.lastBackupAt)}
      </AppText>
      <SummaryStats
        stats={[
          {
            label: t('repair.status.pendingChanges'),
            value: formatInteger(status.pendingChangeCount),
          },
          {
            label: t('repair.status.lastRateRefresh'),
            value: formatEventDay(status.lastRateRefreshAt),
          },
        ]}
      />
    </SummaryCard>
  );
}
