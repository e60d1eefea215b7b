import {Button, type ButtonProps} from '@components/atoms/Button';
import {StyleSheet, View} from 'react-native';

type PairedButtonProps = Omit<ButtonProps, 'variant' | 'style'>;

interface ButtonPairProps {
  secondary: PairedButtonProps;
  primary: PairedButtonProps;
}

/** Two footer buttons side by side. They stack when their labels do not fit on one line. */
export function ButtonPair({secondary, primary}: ButtonPairProps) {
  return (
    <View style={styles.row}>
      <Button variant="surface" style={styles.secondary} {...secondary} />
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  secondary: {flexGrow: 1, maxWidth: '100%'},
  primary: {flexGrow: 4, maxWidth: '100%'},
});
