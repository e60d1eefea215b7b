import {Card} from '@components/atoms/Card';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {CurrencyList} from '@components/organisms/CurrencyList';
import {CURRENCY_CODES} from '@data/currencies';
import {useDeviceLocale} from '@hooks/useDeviceState';
import {useSettings} from '@hooks/useSettings';
import {useSubmit} from '@hooks/useSubmit';
import {useNavigation} from '@react-navigation/native';
import {useUpdateSettingsMutation} from '@store/endpoints/startupEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';

import {StepLayout} from './partials/StepLayout';

export function CurrencyStepScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const {currencyCode} = useDeviceLocale();
  const [updateSettings] = useUpdateSettingsMutation();
  const [homeCurrency, setHomeCurrency] = useState(
    CURRENCY_CODES.find(code => code === currencyCode) ?? settings.homeCurrency,
  );

  const {submit, error} = useSubmit(async () => {
    await updateSettings({homeCurrency}).unwrap();
    Keyboard.dismiss();
    navigation.navigate('ThemeStep');
  });

  return (
    <StepLayout
      stepNumber={1}
      isScrollable={false}
      title={t('onboarding.currency.title')}
      message={t('onboarding.currency.message')}
      footer={
        <SubmitButton label={t('common.continue')} hasError={error !== null} onPress={submit} />
      }>
      <Card style={styles.card}>
        <CurrencyList selectedCurrency={homeCurrency} onSelect={setHomeCurrency} />
      </Card>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, paddingBottom: 0},
});
