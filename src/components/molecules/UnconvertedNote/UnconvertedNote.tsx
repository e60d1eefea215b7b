import {AppText} from '@components/atoms/AppText';
import type {ColorToken} from '@constants/colors';
import {useTranslation} from 'react-i18next';

interface UnconvertedNoteProps {
  count: number;
  color?: ColorToken;
}

/** Says how many expenses a total omits for lack of a rate. Renders nothing when `count` is 0. */
export function UnconvertedNote({count, color = 'textSecondary'}: UnconvertedNoteProps) {
  const {t} = useTranslation();
  return count > 0 ? (
    <AppText variant="caption" color={color}>
      {t('expenses.unconverted', {count})}
    </AppText>
  ) : null;
}
