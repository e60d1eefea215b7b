import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import {useFormatter} from '@i18n/FormatterProvider';

import {ExpenseListItem} from '../ExpenseListItem';
import {type ExpenseDay, getDayTotal} from './mappers';

export function ExpenseDaySection({day}: {day: ExpenseDay}) {
  const {formatAmount, formatDayTitle} = useFormatter();
  const {total, unconvertedCount} = getDayTotal(day);
  return (
    <>
      <SectionHeader
        title={formatDayTitle(day.date, 'shortWeekdayDayMonth')}
        detail={formatAmount(total)}
      />
      <RowGroup>
        {day.expenses.map(expense => (
          <ExpenseListItem key={expense.id} expense={expense} />
        ))}
      </RowGroup>
      <UnconvertedNote count={unconvertedCount} />
    </>
  );
}
