import {Badge} from '@components/atoms/Badge';
import {CurrencyTile} from '@components/atoms/CurrencyTile';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {BASE_CURRENCY, type CurrencyRate} from '@domain/money/currencyRate';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

interface RateRowProps {
  name: string;
  currencyRate: CurrencyRate;
  onPress(): void;
}

export function RateRow({name, currencyRate: {currency, rate, isManual}, onPress}: RateRowProps) {
  const {t} = useTranslation();
  const {formatAmountInput} = useFormatter();
  const rowProps = {title: name, leading: <CurrencyTile currency={currency} />};

  if (currency === BASE_CURRENCY) {
    const badge = <Badge tone="neutral" icon={faLock} label={t('settings.rates.badges.fixed')} />;
    return <ListRow {...rowProps} subtitle={t('settings.rates.base')} trailing={badge} />;
  }
  if (rate === null) {
    const badge = <Badge tone="notice" label={t('settings.rates.badges.missing')} />;
    return (
      <ListRow
        {...rowProps}
        subtitle={t('settings.rates.missingHint')}
        trailing={badge}
        onPress={onPress}
      />
    );
  }
  const equation = t('settings.rates.equation', {rate: formatAmountInput(rate), currency});
  const manualLabel = t('settings.rates.badges.manual');
  return (
    <ListRow
      {...rowProps}
      subtitle={equation}
      accessibilityLabel={isManual ? `${name}, ${equation}, ${manualLabel}` : undefined}
      trailing={
        isManual ? (
          <Badge tone="positive" label={manualLabel} />
        ) : (
          <Icon icon={faChevronRight} size={12} color="textSecondary" />
        )
      }
      onPress={onPress}
    />
  );
}
