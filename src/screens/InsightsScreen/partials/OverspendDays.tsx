import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {CategoryTile} from '@components/atoms/CategoryTile';
import {MoodFace} from '@components/atoms/MoodFace';
import {Touchable} from '@components/atoms/Touchable';
import {Callout} from '@components/molecules/Callout';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SIZES} from '@constants/layout';
import {useExcerptQuote} from '@hooks/useExcerptQuote';
import {useLabels} from '@hooks/useLabels';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

const COLLAPSED_DAY_COUNT = 3;

function OverspendRow({day}: {day: MonthInsights['overspend']['days'][number]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount, formatDayTitle} = useFormatter();
  const {getCategory} = useLabels();
  const quoteExcerpt = useExcerptQuote();
  const {date, mood, total, medianTotal, excerpt} = day;
  const category = getCategory(day.mainCategoryId ?? '');
  const title = formatDayTitle(date, 'shortWeekdayDayMonth');
  const subtitle = mood ? `${t(`moods.names.${mood}`)} · ${category.name}` : category.name;

  function openExpenses() {
    navigation.navigate('ExpenseList', {
      title: formatDayTitle(date),
      filter: {dates: [date], isBillPayment: false},
      explanation: t('insights.overspendDays.explanation', {
        amount: formatAmount(total),
        typical: formatAmount(medianTotal),
      }),
    });
  }

  return (
    <Touchable
      aria-label={[title, formatAmount(total), subtitle, excerpt].filter(Boolean).join(', ')}
      onPress={openExpenses}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          mood ? (
            <MoodFace mood={mood} size={SIZES.iconTile} />
          ) : (
            <CategoryTile category={category} />
          )
        }
        trailing={<AmountText amount={total} />}
      />
      {excerpt !== '' && (
        <AppText variant="bodySmall" style={styles.excerpt}>
          {quoteExcerpt(excerpt)}
        </AppText>
      )}
    </Touchable>
  );
}

export function OverspendDays({
  overspend: {days, missingDayCount},
}: Pick<MonthInsights, 'overspend'>) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? t('common.showFewer') : t('common.showAll', {total: days.length}),
    onPress: () => setIsExpanded(!isExpanded),
  };

  function getNote(): string {
    if (days.length > 0) {
      return t('insights.overspendDays.rule');
    }
    return missingDayCount > 0
      ? t('insights.overspendDays.missing', {count: missingDayCount})
      : t('insights.overspendDays.none');
  }

  return (
    <>
      <SectionHeader
        title={t('insights.overspendDays.title')}
        action={days.length > COLLAPSED_DAY_COUNT ? toggleAction : undefined}
      />
      {days.length > 0 && (
        <RowGroup>
          {(isExpanded ? days : days.slice(0, COLLAPSED_DAY_COUNT)).map(day => (
            <OverspendRow key={day.date} day={day} />
          ))}
        </RowGroup>
      )}
      <Callout tone="neutral" message={getNote()} />
    </>
  );
}

const styles = StyleSheet.create({
  excerpt: {paddingBottom: 12},
});
