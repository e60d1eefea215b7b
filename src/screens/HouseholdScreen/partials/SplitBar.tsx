import type {MemberAmount} from '@domain/household/comparison';
import {StyleSheet, View} from 'react-native';

import {getMemberColor} from '../mappers';

const BAR_HEIGHT = 8;

/** One segment for each member, in proportion to their amount. The text near it has the figures. */
export function SplitBar({memberAmounts}: {memberAmounts: readonly MemberAmount[]}) {
  const segments = memberAmounts.filter(({amount}) => Number(amount) > 0);
  const largestAmount = Math.max(...segments.map(({amount}) => Number(amount)));
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({member, amount}) => (
        <View
          key={member.senderId}
          style={[
            styles.segment,
            {flexGrow: Number(amount) / largestAmount, backgroundColor: getMemberColor(member)},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3},
  segment: {minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2},
});
