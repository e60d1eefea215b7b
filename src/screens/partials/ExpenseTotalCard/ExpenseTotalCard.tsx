import {AmountText} from '@components/atoms/AmountText';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import type {ExpenseFilter} from '@domain/expenses/expenseList';
import {useSumExpensesQuery} from '@store/endpoints/expenseEndpoints';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

/** The count and total of the expenses that match `filter`. Renders nothing when none does. */
export function ExpenseTotalCard({
  filter,
  accessory,
}: {
  filter: ExpenseFilter;
  accessory?: ReactNode;
}) {
  const {t} = useTranslation();
  const {data} = useSumExpensesQuery(filter);
  if (!data?.expenseCount) {
    return null;
  }
  return (
    <SummaryCard label={t('expenses.count', {count: data.expenseCount})} accessory={accessory}>
      <AmountText variant="amount" color="onBrand" amount={data.total} />
      <UnconvertedNote count={data.unconvertedCount} color="onBrandMuted" />
    </SummaryCard>
  );
}
