import {FormRow} from '@components/molecules/FormRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {MAX_REMINDER_DAYS_BEFORE} from '@domain/bills/buildBill';
import {CADENCES} from '@domain/types';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBuildingColumns} from '@fortawesome/free-solid-svg-icons/faBuildingColumns';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {useDateTimePicker} from '@hooks/useDateTimePicker';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {useBillField} from '../useBillField';
import {OptionRow} from './OptionRow';

const REMINDER_DAY_COUNTS = Array.from({length: MAX_REMINDER_DAYS_BEFORE + 1}, (_, count) => count);

export function ScheduleFields() {
  const {t} = useTranslation();
  const {formatDayTitle} = useFormatter();
  const {pickDate, pickerElement} = useDateTimePicker();
  const nextDueDate = useBillField('nextDueDate');
  const cadence = useBillField('cadence');
  const reminderDays = useBillField('reminderDaysBefore');
  const autopay = useBillField('autopay');
  const dueDateLabel = t('bills.form.nextDueDate');

  async function changeDueDate() {
    const date = await pickDate({title: dueDateLabel, date: nextDueDate.value});
    nextDueDate.onChange(date ?? nextDueDate.value);
  }

  function formatReminderDays(count: number): string {
    return count === 0 ? t('bills.form.reminderOnDueDate') : t('bills.form.reminderDays', {count});
  }

  return (
    <>
      <RowGroup>
        <FormRow
          icon={faCalendarDay}
          label={dueDateLabel}
          value={formatDayTitle(nextDueDate.value, 'shortWeekdayDayMonth')}
          onPress={changeDueDate}
        />
        <OptionRow
          icon={faRepeat}
          label={t('bills.form.cadence')}
          values={CADENCES}
          formatValue={value => t(`bills.cadences.${value}`)}
          selectedValue={cadence.value}
          onSelect={cadence.onChange}
        />
        <OptionRow
          icon={faBell}
          label={t('bills.form.reminder')}
          values={REMINDER_DAY_COUNTS}
          formatValue={formatReminderDays}
          selectedValue={reminderDays.value}
          onSelect={reminderDays.onChange}
        />
        <SwitchRow
          icon={faBuildingColumns}
          label={t('bills.autopay')}
          description={t('bills.form.autopayHint')}
          isOn={autopay.value}
          onChange={autopay.onChange}
        />
      </RowGroup>
      {pickerElement}
    </>
  );
}
