import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {MoodFace} from '@components/atoms/MoodFace';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {listWeekdayIndexes} from '@domain/dates/calendarDate';
import type {JournalDay} from '@domain/journal/journalDay';
import {type CalendarDate, type CalendarMonth, MOODS} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {buildCalendarWeeks} from '../mappers';
import {CalendarCell} from './CalendarCell';

interface MoodCalendarProps {
  month: CalendarMonth;
  today: CalendarDate;
  days: readonly JournalDay[];
  onSelectDate(date: CalendarDate): void;
}

export function MoodCalendar({month, today, days, onSelectDate}: MoodCalendarProps) {
  const {formatWeekday, firstWeekdayIndex} = useFormatter();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {listWeekdayIndexes(firstWeekdayIndex).map(weekdayIndex => (
          <AppText
            key={weekdayIndex}
            variant="tag"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={[styles.column, styles.weekday]}>
            {formatWeekday(weekdayIndex, 'narrowWeekday')}
          </AppText>
        ))}
      </View>
      {buildCalendarWeeks(month, firstWeekdayIndex).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {date && (
                <CalendarCell
                  date={date}
                  today={today}
                  day={days.find(day => day.date === date)}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <MoodLegend days={days} />
    </Card>
  );
}

function MoodLegend({days}: {days: readonly JournalDay[]}) {
  const {t} = useTranslation();
  const moods = MOODS.filter(mood => days.some(day => day.mood === mood));
  if (moods.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.legend}>
      {moods.map(mood => (
        <View key={mood} style={styles.legendItem}>
          <MoodFace mood={mood} size={14} />
          <AppText variant="caption" color="textSecondary">
            {t(`moods.names.${mood}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingHorizontal: 10, paddingVertical: 14},
  week: {flexDirection: 'row'},
  column: {flex: 1},
  weekday: {paddingBottom: 4},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    rowGap: 4,
    paddingTop: 10,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 5},
});
