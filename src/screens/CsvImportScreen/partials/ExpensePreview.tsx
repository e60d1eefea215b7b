import {AmountText} from '@components/atoms/AmountText';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {extendSummary} from '@domain/csvImport/expenseRowSummary';
import {type ExpenseImportPlan, listIncludedDuplicates} from '@domain/csvImport/importPlan';
import {useTranslation} from 'react-i18next';

import type {PlanProps} from '../types';
import {BillChoices} from './BillChoices';
import {CategoryMatches} from './CategoryMatches';
import {DuplicateChoices} from './DuplicateChoices';
import {RangeStats} from './RangeStats';
import {SampleRows} from './SampleRows';
import {SourceMatches} from './SourceMatches';

export function ExpensePreview(props: PlanProps<ExpenseImportPlan>) {
  const {t} = useTranslation();
  const {plan, choices} = props;
  const includedDuplicates = listIncludedDuplicates(plan, choices);
  const {expenseCount, totalByCurrency, range} = extendSummary(plan.summary, includedDuplicates);
  if (!range) {
    return <DuplicateChoices {...props} />;
  }
  const totals = Object.entries(totalByCurrency);
  return (
    <>
      <SummaryCard label={t('expenses.count', {count: expenseCount})}>
        {totals.map(([currency, total]) => (
          <AmountText
            key={currency}
            variant={totals.length > 2 ? 'title' : 'amount'}
            color="onBrand"
            amount={total}
            currency={currency}
          />
        ))}
        <RangeStats
          range={range}
          countLabel={t('csv.excluded.title')}
          count={plan.excludedRows.length + plan.duplicates.length - includedDuplicates.length}
        />
      </SummaryCard>
      <SampleRows {...props} />
      <DuplicateChoices {...props} />
      <BillChoices {...props} />
      {plan.categories.length + plan.payWithSources.length > 0 && (
        <>
          <SectionHeader title={t('csv.labels.title')} />
          <RowGroup>
            {plan.categories.length > 0 && <CategoryMatches {...props} />}
            {plan.payWithSources.length > 0 && <SourceMatches matches={plan.payWithSources} />}
          </RowGroup>
        </>
      )}
    </>
  );
}
