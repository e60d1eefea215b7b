import {AppText} from '@components/atoms/AppText';
import {AppTextInput, type AppTextInputProps} from '@components/atoms/AppTextInput';
import {Icon} from '@components/atoms/Icon';
import {RADII, SIZES} from '@constants/layout';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTheme} from '@theme/ThemeProvider';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ErrorText} from '../ErrorText';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** With an icon, `label` is the placeholder. Without one, it is shown above the field. */
  icon?: IconDefinition;
  /** `surface` on the screen background, `surfaceMuted` on a card or sheet. */
  background?: 'surface' | 'surfaceMuted';
  errorMessage?: string | null;
  trailing?: ReactNode;
}

export function TextField({
  label,
  icon,
  background = 'surface',
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameColors = {
    backgroundColor: colors[background],
    borderColor: isFocused ? colors.link : colors[background],
  };
  return (
    <View style={styles.field}>
      {!icon && (
        <AppText variant="control" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, frameColors]}>
        {icon && (
          <View style={inputProps.multiline && styles.multilineIcon}>
            <Icon icon={icon} color="textSecondary" />
          </View>
        )}
        <AppTextInput
          aria-label={label}
          placeholder={icon ? label : undefined}
          style={[styles.input, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  label: {paddingHorizontal: 4},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 15,
    paddingRight: 6,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
  multilineIcon: {alignSelf: 'flex-start', paddingTop: 17},
  input: {flex: 1, minHeight: SIZES.button - 3, paddingVertical: 14},
});
