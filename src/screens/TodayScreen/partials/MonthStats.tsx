import {SummaryStats} from '@components/molecules/SummaryStats';
import {useToday} from '@hooks/useDeviceState';
import {useFormatter} from '@i18n/FormatterProvider';
import {useLoadMonthOutlookQuery} from '@store/endpoints/insightEndpoints';
import {useTranslation} from 'react-i18next';

/** Renders nothing until the journal has an expense. */
export function MonthStats() {
  const {t} = useTranslation();
  const {formatAmount, formatWholeAmount} = useFormatter();
  const {currentData: outlook, isError} = useLoadMonthOutlookQuery(useToday());
  if (!outlook || isError) {
    return null;
  }
  const {typicalDayTotal, estimate} = outlook;
  const typicalDayStats = typicalDayTotal
    ? [{label: t('insights.stats.typicalDay'), value: formatAmount(typicalDayTotal)}]
    : [];
  return (
    <SummaryStats
      stats={[
        ...typicalDayStats,
        {label: t('insights.stats.thisMonth'), value: formatWholeAmount(estimate.totalToDate)},
        {
          label: t(estimate.isEarly ? 'insights.stats.earlyMonthEnd' : 'insights.stats.monthEnd'),
          value: `≈ ${formatWholeAmount(estimate.estimatedTotal)}`,
        },
      ]}
    />
  );
}
