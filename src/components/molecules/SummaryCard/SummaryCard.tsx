import {AppText} from '@components/atoms/AppText';
import {RADII, SPACING} from '@constants/layout';
import {useTheme} from '@theme/ThemeProvider';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

/** `accessory` moves below the label when it would leave the label less than this. */
const MIN_LABEL_WIDTH = 70;

interface SummaryCardProps extends PropsWithChildren {
  label: string;
  /** A chip opposite the label. */
  accessory?: ReactNode;
}

/** The navy card with a lime label that leads a screen. */
export function SummaryCard({label, accessory, children}: SummaryCardProps) {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={[styles.card, {backgroundColor: colors.brand}]}>
      <View style={styles.header}>
        <AppText
          variant="label"
          color="accent"
          style={[styles.label, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
          {label}
        </AppText>
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, padding: SPACING.summaryPadding, borderRadius: RADII.summaryCard},
  header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  label: {flexGrow: 1},
  accessory: {maxWidth: '100%', marginVertical: -8},
});
