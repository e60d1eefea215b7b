import {AppText} from '@components/atoms/AppText';
import {Touchable, type TouchableProps} from '@components/atoms/Touchable';
import {SIZES} from '@constants/layout';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** A small element before the subtitle, such as a mood face. */
  subtitleLeading?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row one control. `trailing` must then hold no control of its own. */
  onPress?(): void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleLeading,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <View style={styles.subtitleLine}>
            {subtitleLeading}
            <AppText variant="caption" color="textSecondary" style={styles.subtitle}>
              {subtitle}
            </AppText>
          </View>
        )}
      </View>
      {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.row,
    paddingVertical: 10,
  },
  texts: {flex: 1, gap: 1},
  subtitleLine: {flexDirection: 'row', alignItems: 'center', gap: 5},
  subtitle: {flexShrink: 1},
  trailing: {alignItems: 'flex-end', gap: 2, maxWidth: '55%'},
});
