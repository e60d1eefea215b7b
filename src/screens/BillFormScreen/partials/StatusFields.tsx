import {FormRow} from '@components/molecules/FormRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {RowWithAction} from '@components/molecules/RowWithAction';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {faCirclePlay} from '@fortawesome/free-solid-svg-icons/faCirclePlay';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useDateTimePicker} from '@hooks/useDateTimePicker';
import {useToday} from '@hooks/useDeviceState';
import {useFormatter} from '@i18n/FormatterProvider';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {BillFormValues} from '../billFormValues';
import {useBillField} from '../useBillField';

export function StatusFields() {
  const {t} = useTranslation();
  const type = useWatch<BillFormValues, 'type'>({name: 'type'});
  const active = useBillField('active');
  return (
    <RowGroup>
      {type === 'subscription' && <LastUsedRow />}
      <SwitchRow
        icon={faCirclePlay}
        label={t('bills.form.active')}
        description={t('bills.form.activeHint')}
        isOn={active.value}
        onChange={active.onChange}
      />
    </RowGroup>
  );
}

function LastUsedRow() {
  const {t} = useTranslation();
  const {formatDayTitle} = useFormatter();
  const {pickDate, pickerElement} = useDateTimePicker();
  const {value: date, onChange} = useBillField('lastUsedAt');
  const today = useToday();
  const label = t('bills.form.lastUsed');

  async function changeDate() {
    onChange((await pickDate({title: label, date: date ?? today, maximumDate: today})) ?? date);
  }

  const row = (
    <FormRow
      icon={faClockRotateLeft}
      label={label}
      value={date && formatDayTitle(date, 'dayShortMonth')}
      placeholder={t('bills.usage.none')}
      onPress={changeDate}
    />
  );
  return (
    <>
      {date ? (
        <RowWithAction
          icon={faXmark}
          accessibilityLabel={t('bills.form.clearLastUsed')}
          onPress={() => onChange(null)}>
          {row}
        </RowWithAction>
      ) : (
        row
      )}
      {pickerElement}
    </>
  );
}
