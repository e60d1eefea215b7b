import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

/** The value moves below the label when it would leave the label less than this. */
const MIN_LABEL_WIDTH = 80;

interface FormRowProps {
  icon: IconDefinition;
  label: string;
  value?: string | null;
  /** Shown in a lighter style while there is no `value`. */
  placeholder?: string;
  onPress(): void;
}

/** A row of a RowGroup that shows a value and opens its picker or screen. */
export function FormRow({icon, label, value, placeholder, onPress}: FormRowProps) {
  const {fontScale} = useWindowDimensions();
  const displayedValue = value ?? placeholder;
  return (
    <Touchable
      aria-label={displayedValue ? `${label}, ${displayedValue}` : label}
      onPress={onPress}
      style={styles.row}>
      <Icon icon={icon} color="textSecondary" />
      <View style={styles.texts}>
        <AppText variant="row" style={[styles.label, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
          {label}
        </AppText>
        <AppText
          variant={value ? 'control' : 'bodySmall'}
          color={value ? 'link' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}>
          {displayedValue}
        </AppText>
      </View>
      <Icon icon={faChevronRight} size={12} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 8},
  texts: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10},
  label: {flexGrow: 1},
  value: {maxWidth: '100%'},
});
