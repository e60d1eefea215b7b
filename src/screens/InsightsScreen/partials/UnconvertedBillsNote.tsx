import {AppText} from '@components/atoms/AppText';
import {useTranslation} from 'react-i18next';

/** Says how many bills a total omits for lack of a rate. Renders nothing when `count` is 0. */
export function UnconvertedBillsNote({count}: {count: number}) {
  const {t} = useTranslation();
  return count > 0 ? (
    <AppText variant="caption" color="textSecondary">
      {t('bills.month.unconverted', {count})}
    </AppText>
  ) : null;
}
