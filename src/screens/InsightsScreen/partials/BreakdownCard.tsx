import {BarRow} from '@components/molecules/BarRow';
import {Callout} from '@components/molecules/Callout';
import {ChartCard} from '@components/molecules/ChartCard';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {DonutChart} from '@components/organisms/DonutChart';
import {Sheet, SheetBody} from '@components/organisms/Sheet';
import {BILL_PAYMENTS_KEY, BREAKDOWN_GROUPS, type BreakdownGroup} from '@domain/insights/breakdown';
import {calculateShare, sumTotals} from '@domain/money/statistics';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useBreakdownSlices} from '../useBreakdownSlices';

/** Requires a month whose total is above 0. */
export function BreakdownCard({insights: {breakdowns, range, total}}: {insights: MonthInsights}) {
  const {t} = useTranslation();
  const {formatAmount, formatPercent} = useFormatter();
  const sheet = useVisibility();
  const [group, setGroup] = useState<BreakdownGroup>('category');
  const {allSlices, donutSlices} = useBreakdownSlices(group, breakdowns[group], range);
  const title = t('insights.breakdown.title');

  function getCaption(): string {
    const groupTotals = breakdowns[group].filter(({key}) => key !== BILL_PAYMENTS_KEY);
    const [largest] = groupTotals;
    if (!largest) {
      return t('insights.breakdown.onlyBills');
    }
    const share = formatPercent(calculateShare(largest.total, sumTotals(groupTotals)));
    if (largest.key === null && group !== 'category') {
      return t(`insights.breakdown.unlabelled.${group}`, {share});
    }
    const name = allSlices[breakdowns[group].indexOf(largest)]?.label ?? '';
    return t(
      group === 'category' ? 'insights.breakdown.caption' : 'insights.breakdown.nonBillCaption',
      {
        name,
        share,
      },
    );
  }

  return (
    <ChartCard
      title={title}
      action={
        allSlices.length > donutSlices.length
          ? {label: t('common.seeAll'), onPress: sheet.show}
          : undefined
      }>
      <SegmentedControl
        options={BREAKDOWN_GROUPS.map(value => ({
          value,
          label: t(`insights.breakdown.groups.${value}`),
        }))}
        selectedValue={group}
        onSelect={setGroup}
      />
      <DonutChart slices={donutSlices} accessibilityLabel={title} />
      <Callout message={getCaption()} />
      <Sheet isVisible={sheet.isVisible} onClose={sheet.hide} title={title}>
        <SheetBody>
          {allSlices.map(slice => (
            <BarRow
              key={slice.id}
              leading={slice.icon}
              label={slice.label}
              detail={formatPercent(calculateShare(slice.total, total))}
              valueText={formatAmount(slice.total)}
              fraction={calculateShare(slice.total, total)}
              tint={slice.color}
              onPress={() => {
                sheet.hide();
                slice.onPress();
              }}
            />
          ))}
        </SheetBody>
      </Sheet>
    </ChartCard>
  );
}
