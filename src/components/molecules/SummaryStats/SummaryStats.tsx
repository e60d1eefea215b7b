import {AppText} from '@components/atoms/AppText';
import {StyleSheet, View} from 'react-native';

interface SummaryStatsProps {
  stats: readonly {label: string; value: string}[];
}

/** The line of small figures at the bottom of a SummaryCard. */
export function SummaryStats({stats}: SummaryStatsProps) {
  return (
    <View style={styles.row}>
      {stats.map(({label, value}) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="caption" color="onBrandMuted">
            {label}
          </AppText>
          <AppText variant="row" color="onBrand">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8, marginTop: 6},
  stat: {flexGrow: 1, maxWidth: '100%', gap: 1},
});
