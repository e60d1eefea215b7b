import {AppText} from '@components/atoms/AppText';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {SummaryStats} from '@components/molecules/SummaryStats';
import type {ImportSummary} from '@domain/backup/importSummary';
import {toCalendarDate, toTimeOfDay} from '@domain/dates/calendarDate';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

export function ArchiveCard({summary}: {summary: ImportSummary}) {
  const {t} = useTranslation();
  const {formatDate, formatTime, formatInteger} = useFormatter();
  const createdAt = new Date(summary.createdAt);
  const {expenses, moodEntries, journalEntries} = summary.archiveRowCounts;
  return (
    <SummaryCard label={t('backup.restore.madeAt', {time: formatTime(toTimeOfDay(createdAt))})}>
      <AppText variant="tabTitle" color="onBrand">
        {formatDate(toCalendarDate(createdAt), 'dayMonthYear')}
      </AppText>
      <SummaryStats
        stats={[
          {label: t('backup.groups.expenses'), value: formatInteger(expenses)},
          {label: t('backup.groups.moods'), value: formatInteger(moodEntries)},
          {label: t('backup.groups.journal'), value: formatInteger(journalEntries)},
        ]}
      />
    </SummaryCard>
  );
}
