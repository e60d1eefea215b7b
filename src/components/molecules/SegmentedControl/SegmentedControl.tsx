import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {RADII, SIZES} from '@constants/layout';
import {useTheme} from '@theme/ThemeProvider';
import {StyleSheet, View} from 'react-native';

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string}[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** Wraps onto further lines when its labels do not fit, as with large text. */
export function SegmentedControl<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const {colors} = useTheme();
  return (
    <View role="radiogroup" style={[styles.track, {backgroundColor: colors.surfaceMuted}]}>
      {options.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.touchTarget}>
            {/* Android drops the radius of a flattened view that later gains a background. */}
            <View
              collapsable={false}
              style={[styles.segment, isSelected && {backgroundColor: colors.surfaceSelected}]}>
              <AppText variant="control" color={isSelected ? 'textPrimary' : 'textSecondary'}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    borderRadius: RADII.control,
  },
  touchTarget: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingVertical: 4,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.control - 3,
  },
});
