import {Callout} from '@components/molecules/Callout';
import {convertToHomeCurrency} from '@domain/money/conversion';
import {BASE_CURRENCY} from '@domain/money/currencyRate';
import type {CurrencyCode, DecimalString} from '@domain/types';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {useFormatter} from '@i18n/FormatterProvider';
import {useLoadRateTableQuery} from '@store/endpoints/rateEndpoints';
import {useTranslation} from 'react-i18next';

const EXAMPLE_AMOUNT = '100';

/** Shows how the typed rate is read, as a conversion from the home currency. */
export function RateExample({currency, rate}: {currency: CurrencyCode; rate: DecimalString}) {
  const {t} = useTranslation();
  const {homeCurrency, formatAmount, formatWholeAmount} = useFormatter();
  const {data: rates} = useLoadRateTableQuery();
  const source = {
    amount: EXAMPLE_AMOUNT,
    currency: currency === homeCurrency ? BASE_CURRENCY : homeCurrency,
  };
  const {homeAmount: convertedAmount} = convertToHomeCurrency(source, currency, {
    ...rates,
    [currency]: rate,
  });
  return convertedAmount === null ? null : (
    <Callout
      icon={faRightLeft}
      message={t('settings.rates.example', {
        amount: formatWholeAmount(source.amount, source.currency),
        convertedAmount: formatAmount(convertedAmount, currency),
      })}
    />
  );
}
