import {SearchField} from '@components/molecules/SearchField';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {CurrencyRate} from '@domain/money/currencyRate';
import {normalizeText} from '@domain/text';
import {useItemSheet} from '@hooks/useItemSheet';
import {useCurrencyName} from '@i18n/useCurrencyName';
import {RateSheet} from '@screens/partials/RateSheet';
import {useListCurrencyRatesQuery} from '@store/endpoints/rateEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RateList} from './partials/RateList';

export function ExchangeRatesScreen() {
  const {t} = useTranslation();
  const query = useListCurrencyRatesQuery();
  const getCurrencyName = useCurrencyName();
  const rateSheet = useItemSheet<CurrencyRate>();
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeText(searchText);

  function matchesSearch({currency}: CurrencyRate): boolean {
    return normalizeText(`${currency} ${getCurrencyName(currency)}`).includes(searchKey);
  }

  return (
    <StackScreenLayout title={t('settings.rates.title')} isScrollable={false}>
      <SearchField
        label={t('common.currency.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query} skeleton={{cardHeights: [150], rowCount: 5}}>
        {rates => (
          <RateList
            rates={rates.filter(matchesSearch)}
            isSearching={searchKey !== ''}
            onSelect={rateSheet.showItem}
          />
        )}
      </QueryView>
      {rateSheet.item && (
        <RateSheet
          isVisible={rateSheet.isVisible}
          onClose={rateSheet.hide}
          currencyRate={rateSheet.item}
        />
      )}
    </StackScreenLayout>
  );
}
