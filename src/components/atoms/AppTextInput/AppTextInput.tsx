import {getMaxFontScale, TEXT_STYLES, type TextVariant} from '@constants/typography';
import {useTheme} from '@theme/ThemeProvider';
import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed input with no frame. TextField adds the frame, the label and the error. */
export function AppTextInput({variant = 'body', style, ...inputProps}: AppTextInputProps) {
  const {colors, isDark} = useTheme();
  // iOS misplaces the text of a single-line input that has a lineHeight.
  const {lineHeight, ...fontStyle} = TEXT_STYLES[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.link}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        fontStyle,
        {color: colors.textPrimary},
        inputProps.multiline && [styles.multiline, {lineHeight}],
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid'},
  multiline: {textAlignVertical: 'top'},
});
