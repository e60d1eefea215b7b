import {AppText} from '@components/atoms/AppText';
import {CurrencyTile} from '@components/atoms/CurrencyTile';
import {ChoiceRow} from '@components/molecules/ChoiceRow';
import {SearchField} from '@components/molecules/SearchField';
import {CURRENCY_CODES} from '@data/currencies';
import {normalizeText} from '@domain/text';
import type {CurrencyCode} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useCurrencyName} from '@i18n/useCurrencyName';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY'];

export interface CurrencyListProps {
  selectedCurrency: CurrencyCode;
  onSelect(currency: CurrencyCode): void;
}

/** The searchable ISO list, on a card or sheet. The initial selection stays at the top. */
export function CurrencyList({selectedCurrency, onSelect}: CurrencyListProps) {
  const {t} = useTranslation();
  const {homeCurrency} = useFormatter();
  const [searchText, setSearchText] = useState('');
  const [orderedCodes] = useState(() => [
    ...new Set([selectedCurrency, homeCurrency, ...COMMON_CURRENCIES, ...CURRENCY_CODES]),
  ]);
  const getCurrencyName = useCurrencyName();
  const searchKey = normalizeText(searchText);
  const matchingCodes = orderedCodes.filter(code =>
    normalizeText(`${code} ${getCurrencyName(code)}`).includes(searchKey),
  );

  return (
    <View style={styles.container}>
      <SearchField
        label={t('common.currency.search')}
        background="surfaceMuted"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={matchingCodes}
        extraData={selectedCurrency}
        keyExtractor={code => code}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({item: code}) => (
          <ChoiceRow
            title={getCurrencyName(code)}
            leading={<CurrencyTile currency={code} />}
            isSelected={code === selectedCurrency}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            {t('common.currency.noMatch')}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: 4},
  emptyText: {padding: 24},
});
