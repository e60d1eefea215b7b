import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {MoodFace} from '@components/atoms/MoodFace';
import {ListRow} from '@components/molecules/ListRow';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import type {JournalDay} from '@domain/journal/journalDay';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const IMAGE_SIZE = 38;

/** A day's mood, spending and the start of its journal text. */
export function JournalDayCard({day, onPress}: {day: JournalDay; onPress(): void}) {
  const {t} = useTranslation();
  const {formatAmount, formatDayTitle} = useFormatter();
  const {mood, total, expenseCount, excerpt} = day;
  const title = formatDayTitle(day.date, 'shortWeekdayDayMonth');
  const countText =
    expenseCount > 0 ? t('expenses.count', {count: expenseCount}) : t('journal.noSpending');
  const subtitle = mood ? `${t(`moods.names.${mood}`)} · ${countText}` : countText;
  return (
    <Card
      accessibilityLabel={[title, subtitle, formatAmount(total), excerpt]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}>
      <View style={styles.header}>
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={
            mood ? (
              <MoodFace mood={mood} size={IMAGE_SIZE} />
            ) : (
              <IconTile icon={faCalendarDay} size={IMAGE_SIZE} />
            )
          }
          trailing={
            <>
              {expenseCount > 0 && <AmountText amount={total} />}
              {day.hasConflict && <Badge tone="notice" label={t('journal.merged')} />}
            </>
          }
        />
      </View>
      {excerpt !== '' && <AppText numberOfLines={3}>{excerpt}</AppText>}
      <UnconvertedNote count={day.unconvertedCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {marginVertical: -12},
});
