import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {useFormatter} from '@i18n/FormatterProvider';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {useTranslation} from 'react-i18next';

import {BillTrendBadge} from '../../partials/BillTrendBadge';
import {BillFindingRow} from './BillFindingRow';

/** Renders nothing when no bill is rising or falling. */
export function TrendingBills({insights: {trendingBills, estimate}}: {insights: MonthInsights}) {
  const {t} = useTranslation();
  const {formatCaptionAmount} = useFormatter();
  if (trendingBills.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('insights.bills.title')}
        detail={estimate ? undefined : t('insights.bills.asOfToday')}
      />
      <RowGroup>
        {trendingBills.map(({bill, direction, firstAmount, amount}) => (
          <BillFindingRow
            key={bill.id}
            bill={bill}
            subtitle={t('insights.bills.change', {
              first: formatCaptionAmount(firstAmount, bill.currency),
              amount: formatCaptionAmount(amount, bill.currency),
            })}
            trailing={<BillTrendBadge direction={direction} />}
            trailingLabel={t(`bills.trends.${direction}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
