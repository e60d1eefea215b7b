import {Card} from '@components/atoms/Card';
import {useTheme} from '@theme/ThemeProvider';
import {Children, isValidElement, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

/** A card of rows with a divider between each pair. */
export function RowGroup({children}: PropsWithChildren) {
  const {colors} = useTheme();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && [styles.divider, {borderColor: colors.divider}]}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 3},
  divider: {borderTopWidth: 1},
});
