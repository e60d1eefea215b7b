import {ErrorState} from '@components/molecules/ErrorState';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {JournalDayCard} from '@components/organisms/JournalDayCard';
import type {ConnectionPeriod} from '@domain/insights/periods';
import type {JournalDay} from '@domain/journal/journalDay';
import {useToday} from '@hooks/useDeviceState';
import {useExcerptQuote} from '@hooks/useExcerptQuote';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {useLoadJournalDaysBySpendingQuery} from '@store/endpoints/insightEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

const SELECTIONS = ['highest', 'lowest'] as const;

/** Journal days paired with their spending. Renders nothing when the period has no entry. */
export function JournalDays({period}: {period: ConnectionPeriod}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayTitle} = useFormatter();
  const quoteExcerpt = useExcerptQuote();
  const [selection, setSelection] = useState<(typeof SELECTIONS)[number]>('highest');
  const {
    data: days = [],
    isError,
    refetch,
  } = useLoadJournalDaysBySpendingQuery({period, selection, today: useToday()});
  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (days.length === 0) {
    return null;
  }

  function openDayExpenses({date, excerpt}: JournalDay) {
    navigation.navigate('ExpenseList', {
      title: formatDayTitle(date),
      filter: {dates: [date], isBillPayment: false},
      explanation: quoteExcerpt(excerpt),
    });
  }

  return (
    <>
      <SectionHeader
        title={t('insights.connections.journal.title')}
        detail={t('insights.billsLeftOut')}
      />
      <SegmentedControl
        options={SELECTIONS.map(value => ({
          value,
          label: t(`insights.connections.journal.${value}`),
        }))}
        selectedValue={selection}
        onSelect={setSelection}
      />
      {days.map(day => (
        <JournalDayCard
          key={day.date}
          day={day}
          onPress={() =>
            day.expenseCount > 0
              ? openDayExpenses(day)
              : navigation.navigate('JournalEntry', {date: day.date})
          }
        />
      ))}
    </>
  );
}
