import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Callout} from '@components/molecules/Callout';
import {ErrorText} from '@components/molecules/ErrorText';
import {CurrencyList} from '@components/organisms/CurrencyList';
import {ProgressCard} from '@components/organisms/ProgressCard';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {useSettings} from '@hooks/useSettings';
import {useLoadRateTableQuery} from '@store/endpoints/rateEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useHomeCurrencyChange} from './useHomeCurrencyChange';

export function HomeCurrencyScreen() {
  const {t} = useTranslation();
  const {homeCurrency} = useSettings();
  const {data: rates} = useLoadRateTableQuery();
  const [currency, setCurrency] = useState(homeCurrency);
  const {conversion, requestChange, errorMessage} = useHomeCurrencyChange(currency);
  const title = t('settings.homeCurrency.title');

  if (conversion.isRunning) {
    return (
      <StackScreenLayout title={title}>
        <ProgressCard
          icon={faRightLeft}
          title={t('settings.homeCurrency.progress.title', {currency})}
          message={t('settings.homeCurrency.progress.message')}
          fraction={conversion.fraction}
          onCancel={conversion.cancel}
        />
      </StackScreenLayout>
    );
  }
  return (
    <StackScreenLayout
      title={title}
      isScrollable={false}
      footer={
        <>
          {rates && !rates[currency] && (
            <Callout tone="notice" message={t('settings.homeCurrency.noRate', {currency})} />
          )}
          <ErrorText message={errorMessage} />
          <Button
            label={t('settings.homeCurrency.submit', {currency})}
            isDisabled={currency === homeCurrency}
            onPress={requestChange}
          />
        </>
      }>
      <Card style={styles.card}>
        <CurrencyList selectedCurrency={currency} onSelect={setCurrency} />
      </Card>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, paddingBottom: 0},
});
