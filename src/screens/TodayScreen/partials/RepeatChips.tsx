import {Chip} from '@components/atoms/Chip';
import {SPACING} from '@constants/layout';
import type {FrequentPurchase} from '@domain/expenses/expenseInput';
import {faArrowRotateRight} from '@fortawesome/free-solid-svg-icons/faArrowRotateRight';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

const MAX_CHIP_WIDTH = 280;

interface RepeatChipsProps {
  purchases: readonly FrequentPurchase[];
  onSelect(purchase: FrequentPurchase): void;
}

export function RepeatChips({purchases, onSelect}: RepeatChipsProps) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {fontScale} = useWindowDimensions();
  if (purchases.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {purchases.map(purchase => {
        const {merchant} = purchase;
        const amount = formatAmount(purchase.amount, purchase.currency);
        return (
          <View
            key={`${merchant} ${purchase.amount} ${purchase.currency}`}
            style={{maxWidth: MAX_CHIP_WIDTH * fontScale}}>
            <Chip
              icon={faArrowRotateRight}
              label={merchant}
              detail={amount}
              accessibilityLabel={t('today.repeat', {merchant, amount})}
              onPress={() => onSelect(purchase)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, marginHorizontal: -SPACING.gutter, marginVertical: -4},
  content: {gap: 8, paddingHorizontal: SPACING.gutter},
});
