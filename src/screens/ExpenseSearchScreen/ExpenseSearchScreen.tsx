import {IconButton} from '@components/atoms/IconButton';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {ExpenseFilter} from '@domain/expenses/expenseList';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import type {RootScreenProps} from '@navigation/types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ExpenseHistory} from '../partials/ExpenseHistory';
import {ExpenseTotalCard} from '../partials/ExpenseTotalCard';
import {DebouncedSearchField} from './partials/DebouncedSearchField';
import {ExpenseFilterSheet} from './partials/ExpenseFilterSheet';
import {JournalMatches} from './partials/JournalMatches';
import {NoMatchState} from './partials/NoMatchState';

/** The whole expense history, with search and filters. */
export function ExpenseSearchScreen({route}: RootScreenProps<'ExpenseSearch'>) {
  const {t} = useTranslation();
  const {initialFilter = {}, initialFocus} = route.params ?? {};
  const [searchText, setSearchText] = useState('');
  const [criteria, setCriteria] = useState<ExpenseFilter>(initialFilter);
  const [isSheetVisible, setIsSheetVisible] = useState(initialFocus === 'filters');
  const criterionCount = Object.values(criteria).filter(Boolean).length;
  const filter = {...criteria, searchText};

  return (
    <StackScreenLayout
      isScrollable={false}
      title={t('history.title')}
      headerAction={
        <IconButton
          icon={faSliders}
          badgeCount={criterionCount}
          accessibilityLabel={t('history.filters.title')}
          onPress={() => setIsSheetVisible(true)}
        />
      }>
      <DebouncedSearchField autoFocus={initialFocus === 'search'} onSearch={setSearchText} />
      {searchText === '' && criterionCount === 0 ? (
        <ExpenseHistory filter={filter} />
      ) : (
        <ExpenseHistory
          key={JSON.stringify(filter)}
          filter={filter}
          header={
            <>
              <ExpenseTotalCard filter={filter} />
              {criterionCount === 0 && <JournalMatches searchText={searchText} />}
            </>
          }
          emptyState={
            <NoMatchState onClearFilters={criterionCount > 0 ? () => setCriteria({}) : undefined} />
          }
        />
      )}
      <ExpenseFilterSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        filter={criteria}
        onApply={setCriteria}
      />
    </StackScreenLayout>
  );
}
