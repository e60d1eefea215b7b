import {FormRow} from '@components/molecules/FormRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {DEFAULT_DAILY_REMINDER_TIME, type Settings} from '@domain/settings';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {useDateTimePicker} from '@hooks/useDateTimePicker';
import {useNotificationPermission} from '@hooks/useNotificationPermission';
import {useSettings} from '@hooks/useSettings';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useFormatter} from '@i18n/FormatterProvider';
import {useUpdateSettingsMutation} from '@store/endpoints/startupEndpoints';
import {useTranslation} from 'react-i18next';

import {NotificationsDeniedNote} from '../NotificationsDeniedNote';

export function ReminderSettings() {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const {dailyReminderTime, areBillRemindersEnabled} = useSettings();
  const {requestIfUndetermined} = useNotificationPermission();
  const {pickTime, pickerElement} = useDateTimePicker();
  const [updateSettings] = useUpdateSettingsMutation();
  const runWrite = useWriteRunner();
  const timeLabel = t('reminders.settings.time');

  async function saveChanges(changes: Partial<Settings>) {
    await runWrite(() => updateSettings(changes).unwrap());
    if (changes.dailyReminderTime || changes.areBillRemindersEnabled) {
      requestIfUndetermined();
    }
  }

  async function changeTime() {
    const time = await pickTime({title: timeLabel, time: dailyReminderTime});
    if (time) {
      await saveChanges({dailyReminderTime: time});
    }
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={faBell}
          label={t('reminders.settings.daily')}
          description={t('reminders.settings.dailyHint')}
          isOn={dailyReminderTime !== null}
          onChange={isOn =>
            saveChanges({dailyReminderTime: isOn ? DEFAULT_DAILY_REMINDER_TIME : null})
          }
        />
        {dailyReminderTime !== null && (
          <FormRow
            icon={faClock}
            label={timeLabel}
            value={formatTime(dailyReminderTime)}
            onPress={changeTime}
          />
        )}
        <SwitchRow
          icon={faFileInvoice}
          label={t('reminders.settings.bills')}
          description={t('reminders.settings.billsHint')}
          isOn={areBillRemindersEnabled}
          onChange={isOn => saveChanges({areBillRemindersEnabled: isOn})}
        />
      </RowGroup>
      {(dailyReminderTime !== null || areBillRemindersEnabled) && <NotificationsDeniedNote />}
      {pickerElement}
    </>
  );
}
