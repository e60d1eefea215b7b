import {FormRow} from '@components/molecules/FormRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {findSettledDueDate, listSettleableDueDates} from '@domain/bills/occurrences';
import type {Bill} from '@domain/types';
import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {useExpenseField} from '../useExpenseField';

/** The occurrence of `bill` that the expense settles. It follows the date until one is chosen. */
export function BillDueDateField({bill}: {bill: Bill}) {
  const {t} = useTranslation();
  const {formatDate, formatRecentDate} = useFormatter();
  const sheet = useVisibility();
  const [localDate] = useExpenseField('localDate');
  const [chosenDueDate, setChosenDueDate] = useExpenseField('billDueDate');
  const dueDate = chosenDueDate ?? findSettledDueDate(bill, localDate);
  const options = listSettleableDueDates(bill, dueDate).map(date => ({
    value: date,
    label: formatDate(date, 'dayMonthYear'),
    description: date === bill.nextDueDate ? t('bills.form.nextDueDate') : undefined,
  }));
  return (
    <>
      <FormRow
        icon={faCalendarCheck}
        label={t('bills.field.dueDate')}
        value={formatRecentDate(dueDate)}
        onPress={sheet.show}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.hide}
        title={t('bills.field.dueDateTitle')}
        options={options}
        selectedValue={dueDate}
        onSelect={setChosenDueDate}
      />
    </>
  );
}
