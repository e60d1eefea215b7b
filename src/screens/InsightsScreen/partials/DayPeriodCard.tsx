import {AppText} from '@components/atoms/AppText';
import {IconTile} from '@components/atoms/IconTile';
import {BarRow} from '@components/molecules/BarRow';
import {Callout} from '@components/molecules/Callout';
import {ChartCard} from '@components/molecules/ChartCard';
import {getCategoryColor} from '@constants/colors';
import {DAY_PERIODS, type DayPeriodName} from '@domain/insights/periods';
import {calculateShare, findLargestTotal} from '@domain/money/statistics';
import {faCloudSun} from '@fortawesome/free-solid-svg-icons/faCloudSun';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faMugSaucer} from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import {faSun} from '@fortawesome/free-solid-svg-icons/faSun';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {useTheme} from '@theme/ThemeProvider';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {useTranslation} from 'react-i18next';

const PERIOD_STYLES = {
  morning: {icon: faMugSaucer, colorKey: 'cyan'},
  afternoon: {icon: faSun, colorKey: 'amber'},
  evening: {icon: faCloudSun, colorKey: 'magenta'},
  night: {icon: faMoon, colorKey: 'indigo'},
};

/** Renders nothing when no everyday expense of the month has a time. */
export function DayPeriodCard({insights: {dayPeriodTotals, range}}: {insights: MonthInsights}) {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const navigation = useNavigation();
  const {formatAmount, formatWholeAmount, formatTime} = useFormatter();
  const findTotal = (name: DayPeriodName | null) =>
    dayPeriodTotals.find(({key}) => key === name)?.total;
  const periods = DAY_PERIODS.map(period => ({...period, total: findTotal(period.name) ?? '0'}));
  const untimedTotal = findTotal(null);
  const largest = findLargestTotal(periods);
  if (!largest) {
    return null;
  }
  return (
    <ChartCard title={t('insights.dayPeriods.title')} detail={t('insights.billsLeftOut')}>
      {periods.map(({name, total, startTime, endTime}) => {
        const title = t(`insights.dayPeriods.names.${name}`);
        const tint = getCategoryColor(PERIOD_STYLES[name].colorKey, isDark);
        const filter = {...range, timeRange: {startTime, endTime}, isBillPayment: false};
        return (
          <BarRow
            key={name}
            leading={<IconTile icon={PERIOD_STYLES[name].icon} tint={tint} size={32} />}
            label={title}
            detail={t('insights.dayPeriods.start', {time: formatTime(startTime)})}
            valueText={formatWholeAmount(total)}
            fraction={calculateShare(total, largest.total)}
            tint={tint}
            onPress={() => navigation.navigate('ExpenseList', {title, filter})}
          />
        );
      })}
      {untimedTotal !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {t('insights.dayPeriods.untimed', {amount: formatAmount(untimedTotal)})}
        </AppText>
      )}
      <Callout
        message={t('insights.dayPeriods.caption', {
          period: t(`insights.dayPeriods.phrases.${largest.name}`),
        })}
      />
    </ChartCard>
  );
}
