import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {ExpenseListItem} from '@screens/partials/ExpenseListItem';
import type {TodayOverview} from '@useCases/today/loadToday';
import {useTranslation} from 'react-i18next';

import type {TodayActions} from '../useTodayScreen';
import {JournalExcerptCard} from './JournalExcerptCard';
import {NothingLoggedState} from './NothingLoggedState';
import {QuickActions} from './QuickActions';
import {RepeatChips} from './RepeatChips';

export function TodayLog({overview, actions}: {overview: TodayOverview; actions: TodayActions}) {
  const {t} = useTranslation();
  const {expenses, mood, journalExcerpt, frequentPurchases} = overview;
  const repeatChips = (
    <RepeatChips purchases={frequentPurchases} onSelect={actions.repeatPurchase} />
  );

  if (expenses.length === 0 && !mood && !journalExcerpt) {
    return (
      <>
        {repeatChips}
        <NothingLoggedState actions={actions} />
      </>
    );
  }
  return (
    <>
      <QuickActions actions={actions} />
      {repeatChips}
      {expenses.length > 0 && (
        <>
          <SectionHeader
            title={t('today.expenses')}
            action={{label: t('common.seeAll'), onPress: actions.openHistory}}
          />
          <RowGroup>
            {expenses.map(expense => (
              <ExpenseListItem key={expense.id} expense={expense} />
            ))}
          </RowGroup>
        </>
      )}
      <JournalExcerptCard excerpt={journalExcerpt} onPress={actions.writeJournal} />
    </>
  );
}
