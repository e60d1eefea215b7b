import type {ColorToken} from '@constants/colors';
import {getMaxFontScale, TEXT_STYLES, type TextVariant} from '@constants/typography';
import {useTheme} from '@theme/ThemeProvider';
import {Text, type TextProps, type TextStyle} from 'react-native';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_STYLES[variant], {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}
