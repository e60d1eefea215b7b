import {QueryStatus} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {RootScreenProps} from '@navigation/types';
import {skipToken} from '@reduxjs/toolkit/query';
import {useLoadExpenseQuery} from '@store/endpoints/expenseEndpoints';
import {useTranslation} from 'react-i18next';

import {ExpenseForm} from './partials/ExpenseForm';

export function ExpenseFormScreen({route}: RootScreenProps<'ExpenseForm'>) {
  const {t} = useTranslation();
  const {expenseId, prefill = {}} = route.params ?? {};
  const query = useLoadExpenseQuery(expenseId ?? skipToken);

  if (expenseId && !query.currentData) {
    return (
      <StackScreenLayout isForm title={t('expenses.edit')}>
        <QueryStatus query={query} skeleton={{cardHeights: [160, 54, 170]}} />
      </StackScreenLayout>
    );
  }
  return <ExpenseForm storedExpense={query.currentData ?? null} prefill={prefill} />;
}
