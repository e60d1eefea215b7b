import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

/** Lays out chips in wrapping lines. The touch target of a chip supplies the vertical spacing. */
export function ChipRow({children}: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
});
