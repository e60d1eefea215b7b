import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {CategoryTile} from '@components/atoms/CategoryTile';
import type {ComparisonRow} from '@domain/household/comparison';
import {useHouseholdNames} from '@hooks/useHouseholdNames';
import {useFormatter} from '@i18n/FormatterProvider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getMemberColor} from '../mappers';
import {SplitBar} from './SplitBar';

const COLLAPSED_ROW_COUNT = 8;

export function ComparisonCard({rows}: {rows: readonly ComparisonRow[]}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        {t('household.sideBySide')}
      </AppText>
      {visibleRows.map(row => (
        <ComparisonItem key={row.key} row={row} />
      ))}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          isCompact
          variant="muted"
          label={isExpanded ? t('common.showFewer') : t('common.showAll', {total: rows.length})}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

function ComparisonItem({row}: {row: ComparisonRow}) {
  const {formatAmount} = useFormatter();
  const {getLineName, getMemberName} = useHouseholdNames();
  return (
    <View accessible style={styles.item}>
      <CategoryTile category={row.line} />
      <View style={styles.details}>
        <View style={styles.textLine}>
          <AppText variant="row" numberOfLines={2} style={styles.shrinkingText}>
            {getLineName(row.line)}
          </AppText>
          <AmountText amount={row.total} />
        </View>
        <SplitBar memberAmounts={row.memberAmounts} />
        <View style={styles.textLine}>
          {row.memberAmounts.map(({member, amount}) => (
            <View key={member.senderId} style={styles.legendItem}>
              <View style={[styles.legendDot, {backgroundColor: getMemberColor(member)}]} />
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.shrinkingText}>
                {getMemberName(member)}
              </AppText>
              <AppText variant="caption">{formatAmount(amount)}</AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 16},
  item: {flexDirection: 'row', gap: 12},
  details: {flex: 1, gap: 6},
  textLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  shrinkingText: {flexShrink: 1},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%'},
  legendDot: {width: 8, height: 8, borderRadius: 4},
});
