import {Card} from '@components/atoms/Card';
import type {ComponentProps, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {SectionHeader} from '../SectionHeader';

/** A card with its section header inside it. */
export function ChartCard({
  children,
  ...headerProps
}: PropsWithChildren<ComponentProps<typeof SectionHeader>>) {
  return (
    <Card>
      <View style={styles.header}>
        <SectionHeader {...headerProps} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the spacing that SectionHeader has for its position between cards.
  header: {marginHorizontal: -4, marginTop: -6, marginBottom: 2},
});
