import {AmountText} from '@components/atoms/AmountText';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {useLastUseText} from '@hooks/useLastUseText';
import {useFormatter} from '@i18n/FormatterProvider';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {useTranslation} from 'react-i18next';

import {BillFindingRow} from './BillFindingRow';
import {UnconvertedBillsNote} from './UnconvertedBillsNote';

/** Renders nothing when every subscription is in use. */
export function WasteList({waste}: Pick<MonthInsights, 'waste'>) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const formatLastUse = useLastUseText();
  if (waste.subscriptions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('insights.waste.title')}
        detail={t('insights.waste.monthly', {amount: formatAmount(waste.monthlyTotal)})}
      />
      <RowGroup>
        {waste.subscriptions.map(({bill, monthlyAmount}) => (
          <BillFindingRow
            key={bill.id}
            bill={bill}
            subtitle={formatLastUse(bill.lastUsedAt)}
            trailing={<AmountText amount={monthlyAmount} currency={bill.currency} />}
            trailingLabel={t('insights.waste.monthly', {
              amount: formatAmount(monthlyAmount, bill.currency),
            })}
          />
        ))}
      </RowGroup>
      <UnconvertedBillsNote count={waste.unconvertedBillCount} />
    </>
  );
}
