import {ExpenseRow} from '@components/molecules/ExpenseRow';
import type {ExpenseSummary} from '@domain/expenses/expenseList';
import {useLabels} from '@hooks/useLabels';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

/** An expense row that opens its form. */
export const ExpenseListItem = memo(function ExpenseItem({expense}: {expense: ExpenseSummary}) {
  const navigation = useNavigation();
  const {getCategory} = useLabels();
  return (
    <ExpenseRow
      expense={expense}
      category={getCategory(expense.categoryId)}
      onPress={() => navigation.navigate('ExpenseForm', {expenseId: expense.id})}
    />
  );
});
