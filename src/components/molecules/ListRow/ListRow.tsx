import {AppText} from '@components/atoms/AppText';
import {Touchable, type TouchableProps} from '@components/atoms/Touchable';
import {SIZES} from '@constants/layout';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

/** `trailing` moves to a line of its own when it would leave the texts less than this. */
const MIN_TEXT_WIDTH = 80;
const TITLE_LINE_COUNT = 3;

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
  const {fontScale} = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <AppText variant="row" numberOfLines={Math.ceil(TITLE_LINE_COUNT * fontScale)}>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    rowGap: 4,
    minHeight: SIZES.row,
    paddingVertical: 10,
  },
  texts: {flexGrow: 1, gap: 1},
  subtitleLine: {flexDirection: 'row', alignItems: 'center', gap: 5},
  subtitle: {flex: 1, minWidth: 0},
  trailing: {alignItems: 'flex-end', gap: 2, maxWidth: '100%', marginLeft: 'auto'},
});
