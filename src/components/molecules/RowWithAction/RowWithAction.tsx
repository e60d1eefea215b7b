import {IconButton} from '@components/atoms/IconButton';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

interface RowWithActionProps extends PropsWithChildren {
  icon: IconDefinition;
  accessibilityLabel: string;
  onPress(): void;
}

/** Puts an icon button beside a pressable row, because one control cannot contain another. */
export function RowWithAction({children, ...buttonProps}: RowWithActionProps) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      <IconButton color="textSecondary" background={null} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -12},
  row: {flex: 1},
});
