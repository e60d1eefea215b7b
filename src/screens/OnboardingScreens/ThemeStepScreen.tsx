import {Button} from '@components/atoms/Button';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ThemeSelector} from '../partials/ThemeSelector';
import {StepLayout} from './partials/StepLayout';
import {ThemePreview} from './partials/ThemePreview';

export function ThemeStepScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StepLayout
      stepNumber={2}
      title={t('onboarding.theme.title')}
      message={t('onboarding.theme.message')}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('ReminderStep')} />
      }>
      <ThemeSelector />
      <ThemePreview />
    </StepLayout>
  );
}
