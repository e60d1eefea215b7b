import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {ErrorState} from '@components/molecules/ErrorState';
import {LoadingState} from '@components/molecules/LoadingState';
import {CardList} from '@components/organisms/CardList';
import type {ExpenseFilter} from '@domain/expenses/expenseList';
import {faBasketShopping} from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {useNavigation} from '@react-navigation/native';
import {useListExpensesInfiniteQuery} from '@store/endpoints/expenseEndpoints';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {ExpenseDaySection} from './ExpenseDaySection';
import {groupExpensesByDay} from './mappers';

interface ExpenseHistoryProps {
  filter: ExpenseFilter;
  header?: ReactElement;
  /** Replaces the invitation to add an expense when nothing matches. */
  emptyState?: ReactElement;
}

/** The expenses that match `filter`, grouped by day and loaded page by page. */
export function ExpenseHistory({
  filter,
  header,
  emptyState = <NoExpensesState />,
}: ExpenseHistoryProps) {
  const {data, isError, hasNextPage, fetchNextPage, refetch} = useListExpensesInfiniteQuery(filter);
  const days = useMemo(() => groupExpensesByDay(data?.pages ?? []), [data]);

  function renderFooter() {
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    if (!data || hasNextPage) {
      return <LoadingState />;
    }
    return days.length === 0 ? emptyState : undefined;
  }

  return (
    <CardList
      items={days}
      getKey={day => day.date}
      renderItem={day => <ExpenseDaySection day={day} />}
      header={header}
      footer={renderFooter()}
      onEndReached={hasNextPage ? fetchNextPage : undefined}
    />
  );
}

function NoExpensesState() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={{center: faReceipt, sideIcons: [faMugHot, faBasketShopping]}}
      title={t('history.empty.title')}
      message={t('history.empty.message')}>
      <Button
        icon={faPlus}
        label={t('expenses.add')}
        onPress={() => navigation.navigate('ExpenseForm')}
      />
    </EmptyState>
  );
}
