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
  const {lineHeight, ...fontStyle} = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        fontStyle,
        // iOS shrinks fitted text to 4 pt when rounding makes its frame shorter than lineHeight.
        !textProps.adjustsFontSizeToFit && {lineHeight},
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
