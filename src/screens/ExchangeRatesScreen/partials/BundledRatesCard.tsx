import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {useToast} from '@components/organisms/Toast';
import usdRates from '@data/usdRates.json';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useFormatter} from '@i18n/FormatterProvider';
import {useRefreshRatesMutation} from '@store/endpoints/rateEndpoints';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

export function BundledRatesCard() {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  const [refreshRates, {isLoading}] = useRefreshRatesMutation();

  async function refreshWithToast() {
    await refreshRates().unwrap();
    showToast({message: t('settings.rates.refreshed')});
  }

  return (
    <SummaryCard label={t('settings.rates.bundledLabel')}>
      <AppText variant="tabTitle" color="onBrand">
        {formatDate(usdRates.date, 'dayShortMonthYear')}
      </AppText>
      <AppText variant="caption" color="onBrandMuted">
        {t('settings.rates.bundledMessage')}
      </AppText>
      <Button
        isCompact
        icon={faRotateRight}
        label={t('settings.rates.refresh')}
        isBusy={isLoading}
        onPress={() => runWrite(refreshWithToast)}
        style={styles.button}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', marginTop: 8},
});
