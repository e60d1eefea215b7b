import {Card} from '@components/atoms/Card';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {CurrencyList} from '@components/organisms/CurrencyList';
import {useSubmit} from '@hooks/useSubmit';
import {useNavigation} from '@react-navigation/native';
import {useUpdateSettingsMutation} from '@store/endpoints/startupEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';

import {StepLayout} from './partials/StepLayout';
import {useSuggestedCurrency} from './useSuggestedCurrency';

export function CurrencyStepScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const suggestedCurrency = useSuggestedCurrency();
  const [updateSettings] = useUpdateSettingsMutation();
  const [homeCurrency, setHomeCurrency] = useState(suggestedCurrency);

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
