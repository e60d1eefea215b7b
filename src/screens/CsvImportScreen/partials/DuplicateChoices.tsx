import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {ChoiceRow} from '@components/molecules/ChoiceRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {LikelyDuplicate} from '@domain/csvImport/duplicates';
import type {ExpenseImportPlan} from '@domain/csvImport/importPlan';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {toggleId} from '../mappers';
import type {PlanProps} from '../types';
import {RowListSheet} from './RowListSheet';

const INLINE_ROW_COUNT = 3;

export function DuplicateChoices({
  plan: {duplicates},
  choices: {includedDuplicateIds},
  onChange,
}: PlanProps<ExpenseImportPlan>) {
  const {t} = useTranslation();
  const {formatAmount, formatRecentDate} = useFormatter();
  const sheet = useVisibility();
  if (duplicates.length === 0) {
    return null;
  }
  const areAllIncluded = includedDuplicateIds.size === duplicates.length;

  function toggleAll() {
    onChange({
      includedDuplicateIds: new Set(
        areAllIncluded ? [] : duplicates.map(({expense}) => expense.id),
      ),
    });
  }

  function describePayment({amount, currency, localDate}: LikelyDuplicate[keyof LikelyDuplicate]) {
    return `${formatAmount(amount, currency)} · ${formatRecentDate(localDate)}`;
  }

  function renderRow({expense, storedExpense}: LikelyDuplicate) {
    const storedText = [storedExpense.merchant, describePayment(storedExpense)]
      .filter(Boolean)
      .join(' · ');
    return (
      <ChoiceRow
        key={expense.id}
        role="checkbox"
        title={expense.merchant ?? t('csv.excluded.line', {lineNumber: expense.lineNumber})}
        subtitle={`${describePayment(expense)}\n${t('csv.duplicates.stored', {expense: storedText})}`}
        isSelected={includedDuplicateIds.has(expense.id)}
        onPress={() => onChange({includedDuplicateIds: toggleId(includedDuplicateIds, expense.id)})}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('csv.duplicates.title')}
        action={{
          label: areAllIncluded ? t('csv.duplicates.excludeAll') : t('csv.duplicates.includeAll'),
          onPress: toggleAll,
        }}
      />
      <Callout
        tone="notice"
        icon={faClone}
        message={t('csv.duplicates.message', {count: duplicates.length})}
      />
      <RowGroup>
        {duplicates.slice(0, INLINE_ROW_COUNT).map(renderRow)}
        {duplicates.length > INLINE_ROW_COUNT && (
          <Button
            variant="text"
            label={t('csv.duplicates.reviewAll', {total: duplicates.length})}
            onPress={sheet.show}
          />
        )}
      </RowGroup>
      <RowListSheet
        title={t('csv.duplicates.title')}
        subtitle={t('csv.duplicates.sheetHint')}
        isVisible={sheet.isVisible}
        items={duplicates}
        renderRow={renderRow}
        onClose={sheet.hide}
      />
    </>
  );
}
