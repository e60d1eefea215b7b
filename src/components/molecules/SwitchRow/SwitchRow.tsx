import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTheme} from '@theme/ThemeProvider';
import {StyleSheet, View} from 'react-native';

interface SwitchRowProps {
  icon?: IconDefinition;
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row of a RowGroup that is one switch: the whole row is the touch target. */
export function SwitchRow({icon, label, description, isOn, onChange}: SwitchRowProps) {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      {icon && <Icon icon={icon} color="textSecondary" />}
      <View style={styles.texts}>
        <AppText variant="row">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          {backgroundColor: isOn ? colors.link : colors.chartMuted},
        ]}>
        <View
          style={[styles.thumb, {backgroundColor: isOn ? colors.onLink : colors.textSecondary}]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 10},
  texts: {flex: 1, gap: 2},
  track: {alignItems: 'flex-start', width: 50, padding: 5, borderRadius: 15},
  trackOn: {alignItems: 'flex-end'},
  thumb: {width: 20, height: 20, borderRadius: 10},
});
