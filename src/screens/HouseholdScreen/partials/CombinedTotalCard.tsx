import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import {RADII} from '@constants/layout';
import {type HouseholdMember, isConverted} from '@domain/household/comparison';
import {sumLines} from '@domain/household/summary';
import {useHouseholdNames} from '@hooks/useHouseholdNames';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTheme} from '@theme/ThemeProvider';
import type {HouseholdMonth} from '@useCases/household/loadHousehold';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MemberAvatar} from './MemberAvatar';
import {SplitBar} from './SplitBar';

interface CombinedTotalCardProps {
  household: HouseholdMonth;
  onPressMember(member: HouseholdMember): void;
}

export function CombinedTotalCard({household, onPressMember}: CombinedTotalCardProps) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatter();
  const {month, members, combinedTotal} = household;
  const memberAmounts = members
    .filter(isConverted)
    .map(member => ({member, amount: member.homeTotal}));
  const unconvertedCount = members.reduce((sum, member) => sum + member.unconvertedCount, 0);
  return (
    <SummaryCard label={t('household.together', {month: formatMonth(month, 'month')})}>
      <AmountText variant="amount" color="onBrand" amount={combinedTotal} />
      <SplitBar memberAmounts={memberAmounts} />
      <View style={styles.tiles}>
        {members.map(member => (
          <MemberTile key={member.senderId} member={member} onPress={() => onPressMember(member)} />
        ))}
      </View>
      <UnconvertedNote count={unconvertedCount} color="onBrandMuted" />
    </SummaryCard>
  );
}

function MemberTile({member, onPress}: {member: HouseholdMember; onPress(): void}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatAmount, homeCurrency} = useFormatter();
  const name = useHouseholdNames().getMemberName(member);
  const amount = member.homeTotal ?? sumLines(member.lines);
  const currency = isConverted(member) ? homeCurrency : member.currency;
  const note = isConverted(member) ? undefined : t('household.notInTotal');
  return (
    <Touchable
      aria-label={`${name}, ${formatAmount(amount, currency)}`}
      accessibilityHint={note}
      onPress={onPress}
      style={[styles.tile, {backgroundColor: colors.brandOverlay}]}>
      <MemberAvatar member={member} size={34} />
      <View style={styles.tileTexts}>
        <AmountText color="onBrand" amount={amount} currency={currency} />
        <AppText variant="caption" color="onBrandMuted" numberOfLines={1}>
          {name}
        </AppText>
        {note !== undefined && (
          <AppText variant="tag" color="accent">
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 10},
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: 10,
    minWidth: '48%',
    maxWidth: '100%',
    padding: 11,
    borderRadius: RADII.button,
  },
  tileTexts: {flexShrink: 1},
});
