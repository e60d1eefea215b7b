import {FormRow} from '@components/molecules/FormRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {listSettleableDueDates} from '@domain/bills/occurrences';
import type {Bill} from '@domain/types';
import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {useSettledDueDate} from '../useSettledDueDate';

/** The occurrence of `bill` that the expense settles. */
export function BillDueDateField({bill}: {bill: Bill}) {
  const {t} = useTranslation();
  const {formatDate, formatRecentDate} = useFormatter();
  const sheet = useVisibility();
  const [dueDate, setChosenDueDate] = useSettledDueDate(bill);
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
