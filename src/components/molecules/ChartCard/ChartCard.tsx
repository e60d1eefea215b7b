import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  /** Plain text opposite the title. */
  detail?: string;
}

export function ChartCard({title, detail, children}: ChartCardProps) {
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12},
  title: {flexGrow: 1, flexShrink: 1},
});
