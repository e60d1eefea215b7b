import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {RowGroup} from '@components/molecules/RowGroup';
import {RowWithAction} from '@components/molecules/RowWithAction';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import type {ExpenseSummary} from '@domain/expenses/expenseList';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useLabels} from '@hooks/useLabels';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {ExpenseListItem} from '@screens/partials/ExpenseListItem';
import {useSetJournalLinkMutation} from '@store/endpoints/journalEndpoints';
import type {JournalDayDetails} from '@useCases/journal/loadJournalDay';
import {useTranslation} from 'react-i18next';

export function DayExpenses({day}: {day: JournalDayDetails}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const navigation = useNavigation();
  const {linkedExpenses, linkedTotal, unlinkedExpenses} = day;
  return (
    <>
      <SectionHeader title={t('journal.entry.linked')} detail={formatAmount(linkedTotal.total)} />
      {linkedExpenses.length > 0 ? (
        <LinkRows isLinked expenses={linkedExpenses} />
      ) : (
        <Callout tone="neutral" icon={faLink} message={t('journal.entry.noLinked')} />
      )}
      <UnconvertedNote count={linkedTotal.unconvertedCount} />
      {unlinkedExpenses.length > 0 && (
        <>
          <SectionHeader title={t('journal.entry.unlinked')} />
          <LinkRows isLinked={false} expenses={unlinkedExpenses} />
        </>
      )}
      <Button
        variant="surface"
        icon={faPlus}
        label={t('expenses.add')}
        onPress={() => navigation.navigate('ExpenseForm', {prefill: {localDate: day.date}})}
      />
    </>
  );
}

function LinkRows({expenses, isLinked}: {expenses: readonly ExpenseSummary[]; isLinked: boolean}) {
  const {t} = useTranslation();
  const {getCategory} = useLabels();
  const runWrite = useWriteRunner();
  const [setJournalLink] = useSetJournalLinkMutation();
  return (
    <RowGroup>
      {expenses.map(expense => (
        <RowWithAction
          key={expense.id}
          icon={isLinked ? faLinkSlash : faLink}
          accessibilityLabel={t(isLinked ? 'journal.entry.unlink' : 'journal.entry.relink', {
            name: expense.merchant ?? getCategory(expense.categoryId).name,
          })}
          onPress={() =>
            runWrite(() => setJournalLink({expenseId: expense.id, isLinked: !isLinked}).unwrap())
          }>
          <ExpenseListItem expense={expense} />
        </RowWithAction>
      ))}
    </RowGroup>
  );
}
