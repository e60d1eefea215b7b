import {TEXT_STYLES} from '@constants/typography';
import type {CurrencyCode, DecimalString} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {Text} from 'react-native';

import {AppText, type AppTextProps} from '../AppText';

const FRACTION_SCALE = 0.68;
const MAX_FULL_SIZE_LENGTH = 11;
const MIN_FONT_SIZE = 13;

interface AmountTextProps extends AppTextProps {
  amount: DecimalString;
  /** Defaults to the home currency. */
  currency?: CurrencyCode;
}

/** Returns the size at which `characterCount` characters are as wide as 11 at `fontSize`. */
export function fitAmountFontSize(fontSize: number, characterCount: number): number {
  const fittedSize = (fontSize * MAX_FULL_SIZE_LENGTH) / characterCount;
  return Math.min(fontSize, Math.max(MIN_FONT_SIZE, fittedSize));
}

/** An amount with reduced-size cents. A long amount shrinks instead of being cut off. */
export function AmountText({
  amount,
  currency,
  variant = 'row',
  style,
  ...textProps
}: AmountTextProps) {
  const {splitAmount} = useFormatter();
  const {whole, fraction, suffix} = splitAmount(amount, currency);
  const fontSize = fitAmountFontSize(
    TEXT_STYLES[variant].fontSize,
    (whole + fraction + suffix).length,
  );
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[{fontSize}, style]}
      {...textProps}>
      {whole}
      <Text style={{fontSize: fontSize * FRACTION_SCALE}}>{fraction}</Text>
      {suffix}
    </AppText>
  );
}
