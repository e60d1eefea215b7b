import {AmountText} from '@components/atoms/AmountText';
import {CategoryTile} from '@components/atoms/CategoryTile';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {ExpenseImportPlan, PlannedExpense} from '@domain/csvImport/importPlan';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import type {PlanProps} from '../types';
import {useTargetCategory} from '../useTargetCategory';
import {RowListSheet} from './RowListSheet';

const SAMPLE_ROW_COUNT = 3;

/** The first expenses as they will be saved, so that a misread column shows before the import. */
export function SampleRows({plan, choices}: PlanProps<ExpenseImportPlan>) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const sheet = useVisibility();
  const getTargetCategory = useTargetCategory(choices);
  if (plan.expenses.length === 0) {
    return null;
  }

  function renderRow({id, merchant, categoryName, localDate, amount, currency}: PlannedExpense) {
    const match = plan.categories.find(({spellings}) => spellings.includes(categoryName ?? ''));
    const category = getTargetCategory(match);
    return (
      <ListRow
        key={id}
        leading={<CategoryTile category={category} />}
        title={merchant ?? category.name}
        subtitle={formatDate(localDate, 'dayShortMonthYear')}
        trailing={<AmountText amount={amount} currency={currency} />}
      />
    );
  }

  const hasMoreRows = plan.expenses.length > SAMPLE_ROW_COUNT;
  return (
    <>
      <SectionHeader
        title={t('csv.preview.newExpenses')}
        action={hasMoreRows ? {label: t('common.seeAll'), onPress: sheet.show} : undefined}
      />
      <RowGroup>{plan.expenses.slice(0, SAMPLE_ROW_COUNT).map(renderRow)}</RowGroup>
      <RowListSheet
        title={t('csv.preview.newExpenses')}
        isVisible={sheet.isVisible}
        items={plan.expenses}
        renderRow={renderRow}
        onClose={sheet.hide}
      />
    </>
  );
}
