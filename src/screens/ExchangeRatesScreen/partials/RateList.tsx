import {Callout} from '@components/molecules/Callout';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {CardList} from '@components/organisms/CardList';
import type {CurrencyRate} from '@domain/money/currencyRate';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useCurrencyName} from '@i18n/useCurrencyName';
import {useTranslation} from 'react-i18next';

import {buildRateSections} from '../mappers';
import {BundledRatesCard} from './BundledRatesCard';
import {RateRow} from './RateRow';

interface RateListProps {
  rates: CurrencyRate[];
  isSearching: boolean;
  onSelect(rate: CurrencyRate): void;
}

export function RateList({rates, isSearching, onSelect}: RateListProps) {
  const {t} = useTranslation();
  const getCurrencyName = useCurrencyName();

  if (rates.length === 0) {
    return (
      <Callout tone="neutral" icon={faMagnifyingGlass} message={t('common.currency.noMatch')} />
    );
  }
  return (
    <CardList
      items={buildRateSections(rates, t('settings.rates.yourCurrencies'))}
      getKey={section => section.title}
      header={isSearching ? undefined : <BundledRatesCard />}
      renderItem={section => (
        <>
          <SectionHeader title={section.title} />
          <RowGroup>
            {section.rates.map(rate => (
              <RateRow
                key={rate.currency}
                name={getCurrencyName(rate.currency)}
                currencyRate={rate}
                onPress={() => onSelect(rate)}
              />
            ))}
          </RowGroup>
        </>
      )}
    />
  );
}
