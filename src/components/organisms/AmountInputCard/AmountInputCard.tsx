import {fitAmountFontSize} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {AppTextInput} from '@components/atoms/AppTextInput';
import {Chip} from '@components/atoms/Chip';
import {ErrorText} from '@components/molecules/ErrorText';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {TEXT_STYLES} from '@constants/typography';
import {getFractionDigits} from '@data/currencies';
import type {CurrencyCode} from '@domain/types';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTheme} from '@theme/ThemeProvider';
import {type PropsWithChildren, type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput, View} from 'react-native';

import {CurrencySheet} from '../CurrencySheet';

interface AmountInputCardProps extends PropsWithChildren {
  label: string;
  amountText: string;
  onChangeAmountText(amountText: string): void;
  currency: CurrencyCode;
  /** Without it, the currency is fixed. */
  onChangeCurrency?(currency: CurrencyCode): void;
  errorMessage?: string | null;
  autoFocus?: boolean;
  inputRef?: Ref<TextInput>;
}

/** The navy card in which an amount is typed. `children` appear below the amount. */
export function AmountInputCard({
  label,
  amountText,
  onChangeAmountText,
  currency,
  onChangeCurrency,
  errorMessage,
  autoFocus,
  inputRef,
  children,
}: AmountInputCardProps) {
  const {colors} = useTheme();
  const {getCurrencySymbol, formatAmountInput} = useFormatter();
  const symbol = getCurrencySymbol(currency);
  const fontSize = fitAmountFontSize(
    TEXT_STYLES.amount.fontSize,
    `${symbol} ${amountText} `.length,
  );
  return (
    <SummaryCard
      label={label}
      accessory={
        onChangeCurrency && <CurrencyChip currency={currency} onChange={onChangeCurrency} />
      }>
      <View style={styles.amountRow}>
        <AppText aria-hidden variant="amount" color="onBrand" style={{fontSize}}>
          {symbol}
        </AppText>
        <AppTextInput
          ref={inputRef}
          aria-label={label}
          variant="amount"
          inputMode="decimal"
          autoFocus={autoFocus}
          value={amountText}
          onChangeText={onChangeAmountText}
          placeholder={formatAmountInput((0).toFixed(getFractionDigits(currency)))}
          placeholderTextColor={colors.onBrandMuted}
          cursorColor={colors.accent}
          selectionColor={colors.onBrandMuted}
          style={[styles.input, {color: colors.onBrand, fontSize}]}
        />
      </View>
      <ErrorText message={errorMessage} />
      {children}
    </SummaryCard>
  );
}

function CurrencyChip({
  currency,
  onChange,
}: {
  currency: CurrencyCode;
  onChange(currency: CurrencyCode): void;
}) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('common.currency.title');
  return (
    <>
      <Chip
        variant="onBrand"
        label={currency}
        accessibilityLabel={`${title}, ${currency}`}
        trailingIcon={faChevronDown}
        onPress={() => setIsSheetVisible(true)}
      />
      <CurrencySheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        selectedCurrency={currency}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amountRow: {flexDirection: 'row', alignItems: 'center', gap: 3},
  input: {flex: 1, minHeight: 54},
});
