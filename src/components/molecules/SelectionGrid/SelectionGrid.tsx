import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {RADII} from '@constants/layout';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {useTheme} from '@theme/ThemeProvider';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

/** Below this window width, in text-scaled points, four labels no longer fit in a line. */
const MIN_FOUR_COLUMN_WIDTH = 350;
const MAX_FULL_SIZE_LABEL_LENGTH = 11;

interface SelectionGridProps<Value> {
  options: readonly {value: Value; label: string; image: ReactNode; selectedTint?: string}[];
  selectedValue: Value | null;
  onSelect(value: NoInfer<Value>): void;
}

/** A single choice among labelled pictures, such as categories or moods. */
export function SelectionGrid<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SelectionGridProps<Value>) {
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FOUR_COLUMN_WIDTH;
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map(({value, label, image, selectedTint}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.cell,
              isNarrow && styles.wideCell,
              isSelected && {borderColor: colors.link, backgroundColor: selectedTint},
            ]}>
            {image}
            <AppText
              variant={label.length > MAX_FULL_SIZE_LABEL_LENGTH ? 'micro' : 'tag'}
              adjustsFontSizeToFit
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 2},
  cell: {
    alignItems: 'center',
    gap: 6,
    width: '25%',
    paddingVertical: 8,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  wideCell: {width: '33.33%'},
  label: {alignSelf: 'stretch'},
});
