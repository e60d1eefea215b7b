import {CategoryTile} from '@components/atoms/CategoryTile';
import {ChoiceRow} from '@components/molecules/ChoiceRow';
import {RowGroup} from '@components/molecules/RowGroup';
import type {HouseholdSelection, ProfileInput} from '@domain/household/profile';
import type {ShareOption} from '@domain/household/shareOptions';
import type {CalendarMonth} from '@domain/types';
import {useHouseholdNames} from '@hooks/useHouseholdNames';
import {useFormatter} from '@i18n/FormatterProvider';
import Decimal from 'decimal.js';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

interface ShareOptionGroupProps {
  control: Control<ProfileInput>;
  name: keyof HouseholdSelection;
  month: CalendarMonth;
  options: readonly ShareOption[];
}

export function ShareOptionGroup({control, name, month, options}: ShareOptionGroupProps) {
  const {t} = useTranslation();
  const {formatAmount, formatMonth} = useFormatter();
  const {getLineName} = useHouseholdNames();
  const {value: selectedIds, onChange} = useController({control, name}).field;

  function toggleOption(optionId: string) {
    const isSelected = selectedIds.includes(optionId);
    onChange(isSelected ? selectedIds.filter(id => id !== optionId) : [...selectedIds, optionId]);
  }

  function describeSpending({line, unconvertedCount}: ShareOption): string {
    const monthName = formatMonth(month, 'month');
    if (!new Decimal(line.amount).isZero()) {
      return t('household.selection.monthTotal', {
        amount: formatAmount(line.amount),
        month: monthName,
      });
    }
    return unconvertedCount > 0
      ? t('expenses.unconverted', {count: unconvertedCount})
      : t('household.selection.noSpending', {month: monthName});
  }

  return (
    <RowGroup>
      {options.map(option => (
        <ChoiceRow
          key={option.id}
          role="checkbox"
          title={getLineName(option.line)}
          subtitle={describeSpending(option)}
          leading={<CategoryTile category={option.line} />}
          isSelected={selectedIds.includes(option.id)}
          onPress={() => toggleOption(option.id)}
        />
      ))}
    </RowGroup>
  );
}
