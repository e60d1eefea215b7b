import {AmountText} from '@components/atoms/AmountText';
import {Badge} from '@components/atoms/Badge';
import {CategoryTile} from '@components/atoms/CategoryTile';
import {ListRow} from '@components/molecules/ListRow';
import type {TrendDirection} from '@domain/bills/trend';
import type {Bill} from '@domain/types';
import {useDueText} from '@hooks/useDueText';
import {useLabels} from '@hooks/useLabels';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {BillTrendBadge} from '@screens/partials/BillTrendBadge';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const BADGE_TONES = {
  anomaly: 'notice',
  priceChange: 'notice',
  unused: 'neutral',
  renewal: 'neutral',
} as const;

export type BillBadge = keyof typeof BADGE_TONES;

interface BillListItemProps {
  bill: Bill;
  trendDirection?: TrendDirection;
  badge: BillBadge | null;
}

/** A row that opens the bill. */
export const BillListItem = memo(function BillRow({
  bill,
  trendDirection,
  badge,
}: BillListItemProps) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {getCategory} = useLabels();
  const navigation = useNavigation();
  const dueText = useDueText(bill);
  const accessibilityTexts = [
    bill.name,
    formatAmount(bill.expectedAmount, bill.currency),
    dueText,
    trendDirection && t(`bills.trends.${trendDirection}`),
    badge && t(`bills.badges.${badge}`),
  ];
  return (
    <ListRow
      title={bill.name}
      subtitle={dueText}
      leading={<CategoryTile category={getCategory(bill.categoryId)} />}
      trailing={
        <>
          <AmountText
            amount={bill.expectedAmount}
            currency={bill.currency}
            color={bill.active ? 'textPrimary' : 'textSecondary'}
          />
          <View style={styles.badges}>
            {trendDirection && (
              <BillTrendBadge direction={trendDirection} isCompact={badge !== null} />
            )}
            {badge && <Badge tone={BADGE_TONES[badge]} label={t(`bills.badges.${badge}`)} />}
          </View>
        </>
      }
      accessibilityLabel={accessibilityTexts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('BillDetail', {billId: bill.id})}
    />
  );
});

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4},
});
