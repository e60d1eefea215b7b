import {AppText} from '@components/atoms/AppText';
import {Chip} from '@components/atoms/Chip';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useSettings} from '@hooks/useSettings';
import {useCurrencyName} from '@i18n/useCurrencyName';
import {useTranslation} from 'react-i18next';

export function HomeCurrencyCard({onChange}: {onChange(): void}) {
  const {t} = useTranslation();
  const {homeCurrency} = useSettings();
  const getCurrencyName = useCurrencyName();
  return (
    <SummaryCard
      label={t('settings.homeCurrency.title')}
      accessory={
        <Chip
          variant="onBrand"
          label={t('settings.homeCurrency.change')}
          accessibilityLabel={t('settings.homeCurrency.changeLabel')}
          trailingIcon={faChevronRight}
          onPress={onChange}
        />
      }>
      <AppText variant="tabTitle" color="onBrand">
        {getCurrencyName(homeCurrency)}
      </AppText>
      <AppText variant="caption" color="onBrandMuted">
        {t('settings.homeCurrency.description')}
      </AppText>
    </SummaryCard>
  );
}
