import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {CardList} from '@components/organisms/CardList';
import {JournalDayCard} from '@components/organisms/JournalDayCard';
import {QueryView} from '@components/organisms/QueryView';
import type {CalendarDate, CalendarMonth} from '@domain/types';
import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {useToday} from '@hooks/useDeviceState';
import {useNavigation} from '@react-navigation/native';
import {useLoadJournalMonthQuery} from '@store/endpoints/journalEndpoints';
import {useTranslation} from 'react-i18next';

import {MoodCalendar} from './MoodCalendar';

export function MonthDays({month}: {month: CalendarMonth}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useLoadJournalMonthQuery(month);

  function openDay(date: CalendarDate) {
    navigation.navigate('JournalEntry', {date});
  }

  const emptyState = (
    <EmptyState
      illustration={{center: faBookOpen, sideIcons: [faPenNib, faFaceSmile]}}
      title={t('journal.empty.title')}
      message={t('journal.empty.message')}>
      <Button icon={faPenNib} label={t('today.writeJournal')} onPress={() => openDay(today)} />
    </EmptyState>
  );

  return (
    <QueryView query={query} skeleton={{cardHeights: [330], rowCount: 2}}>
      {days => (
        <CardList
          items={days}
          getKey={day => day.date}
          renderItem={day => <JournalDayCard day={day} onPress={() => openDay(day.date)} />}
          header={<MoodCalendar month={month} today={today} days={days} onSelectDate={openDay} />}
          footer={days.length === 0 ? emptyState : undefined}
        />
      )}
    </QueryView>
  );
}
