import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {applyOpacity, MOOD_COLORS} from '@constants/colors';
import {RADII} from '@constants/layout';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {getDayOfMonth} from '@domain/dates/calendarDate';
import type {JournalDay} from '@domain/journal/journalDay';
import type {CalendarDate} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface CalendarCellProps {
  date: CalendarDate;
  today: CalendarDate;
  day: JournalDay | undefined;
  onPress(): void;
}

export function CalendarCell({date, today, day, onPress}: CalendarCellProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const {formatAmount, formatNarrowAmount, formatDate} = useFormatter();

  if (date > today && !day) {
    return (
      <View aria-hidden style={styles.touchTarget}>
        <View style={styles.cell}>
          <AppText
            variant="bodySmall"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {getDayOfMonth(date)}
          </AppText>
        </View>
      </View>
    );
  }

  const total = day?.expenseCount ? day.total : null;
  const amountText = total ? formatNarrowAmount(total) : '–';
  const description = [
    formatDate(date, 'weekdayDayMonth'),
    day?.mood && t(`moods.names.${day.mood}`),
    total ? formatAmount(total) : t('journal.noSpending'),
    day?.excerpt && t('journal.hasText'),
  ];
  const backgroundColor = day?.mood
    ? applyOpacity(MOOD_COLORS[day.mood], isDark ? 0.34 : 0.45)
    : colors.background;

  return (
    <Touchable
      aria-label={description.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.touchTarget}>
      <View
        style={[
          styles.cell,
          {backgroundColor},
          date === today && [styles.todayOutline, {outlineColor: colors.textPrimary}],
        ]}>
        <AppText variant="control" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {getDayOfMonth(date)}
        </AppText>
        <AppText
          variant="micro"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {amountText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {padding: 2},
  cell: {alignItems: 'center', justifyContent: 'center', height: 50, borderRadius: RADII.control},
  todayOutline: {outlineWidth: 2, outlineStyle: 'solid', outlineOffset: -1},
});
