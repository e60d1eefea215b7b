import type {ChartColumn} from '@components/organisms/ColumnChart';
import type {ExpenseFilter} from '@domain/expenses/expenseList';
import type {DecimalString} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';

interface AmountColumn extends Pick<ChartColumn, 'label' | 'isHighlighted'> {
  title: string;
  total: DecimalString;
  /** Matches the expenses that add up to `total`. */
  filter: ExpenseFilter;
}

/** Returns the function that builds a chart column which opens the expenses behind its total. */
export function useAmountColumn() {
  const navigation = useNavigation();
  const {formatAmount, formatNarrowAmount} = useFormatter();
  return function buildColumn({title, total, filter, ...column}: AmountColumn): ChartColumn {
    return {
      ...column,
      key: title,
      value: Number(total),
      valueText: formatNarrowAmount(total),
      accessibilityLabel: `${title}, ${formatAmount(total)}`,
      onPress: () => navigation.navigate('ExpenseList', {title, filter}),
    };
  };
}
