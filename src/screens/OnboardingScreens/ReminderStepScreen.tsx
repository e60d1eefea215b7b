import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {ErrorText} from '@components/molecules/ErrorText';
import {FormRow} from '@components/molecules/FormRow';
import {Illustration} from '@components/molecules/Illustration';
import {useToast} from '@components/organisms/Toast';
import {DEFAULT_DAILY_REMINDER_TIME} from '@domain/settings';
import type {TimeOfDay} from '@domain/types';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {useDateTimePicker} from '@hooks/useDateTimePicker';
import {useServices} from '@hooks/useServices';
import {useSubmit} from '@hooks/useSubmit';
import {useFormatter} from '@i18n/FormatterProvider';
import {useUpdateSettingsMutation} from '@store/endpoints/startupEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ReminderPreview} from './partials/ReminderPreview';
import {StepLayout} from './partials/StepLayout';

export function ReminderStepScreen() {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const {pickTime, pickerElement} = useDateTimePicker();
  const [time, setTime] = useState(DEFAULT_DAILY_REMINDER_TIME);
  const {submit: finishOnboarding, error} = useOnboardingCompletion();
  const timeLabel = t('onboarding.reminder.time');

  async function changeTime() {
    setTime((await pickTime({title: timeLabel, time})) ?? time);
  }

  return (
    <StepLayout
      stepNumber={3}
      title={t('onboarding.reminder.title')}
      message={t('onboarding.reminder.message')}
      footer={
        <>
          <ErrorText message={error && t('common.saveError')} />
          <Button label={t('onboarding.reminder.enable')} onPress={() => finishOnboarding(time)} />
          <Button
            variant="text"
            label={t('onboarding.reminder.skip')}
            onPress={() => finishOnboarding(null)}
          />
        </>
      }>
      <Card style={styles.card}>
        <Illustration center={faBell} sideIcons={[faPenNib, faMoon]} />
        <FormRow icon={faClock} label={timeLabel} value={formatTime(time)} onPress={changeTime} />
      </Card>
      <ReminderPreview />
      {pickerElement}
    </StepLayout>
  );
}

function useOnboardingCompletion() {
  const {t} = useTranslation();
  const {reminderScheduler, openSystemSettings} = useServices();
  const showToast = useToast();
  const [updateSettings] = useUpdateSettingsMutation();

  return useSubmit(async (dailyReminderTime: TimeOfDay | null) => {
    if (dailyReminderTime && (await reminderScheduler.requestPermission()) === 'denied') {
      showToast({
        tone: 'error',
        message: t('onboarding.reminder.denied'),
        action: {label: t('onboarding.reminder.openSettings'), onPress: openSystemSettings},
      });
    }
    await updateSettings({dailyReminderTime, onboardingDone: true}).unwrap();
  });
}

const styles = StyleSheet.create({
  card: {gap: 12, paddingTop: 28, paddingBottom: 6},
});
