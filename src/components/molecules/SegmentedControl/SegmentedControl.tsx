import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {RADII, SIZES} from '@constants/layout';
import {useTheme} from '@theme/ThemeProvider';
import {ScrollView, StyleSheet, View} from 'react-native';

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string}[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** Scrolls sideways when its labels do not fit, as with large text. */
export function SegmentedControl<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const {colors} = useTheme();
  return (
    <View style={[styles.track, {backgroundColor: colors.surfaceMuted}]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}>
        <View role="radiogroup" style={styles.content}>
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
                <View
                  style={[styles.segment, isSelected && {backgroundColor: colors.surfaceSelected}]}>
                  <AppText variant="control" color={isSelected ? 'textPrimary' : 'textSecondary'}>
                    {label}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {overflow: 'hidden', paddingHorizontal: 4, borderRadius: RADII.control},
  content: {flexDirection: 'row', flexGrow: 1},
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
