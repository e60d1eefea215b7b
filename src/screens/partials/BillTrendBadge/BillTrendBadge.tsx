import {Badge} from '@components/atoms/Badge';
import type {TrendDirection} from '@domain/bills/trend';
import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faArrowTrendDown} from '@fortawesome/free-solid-svg-icons/faArrowTrendDown';
import {faArrowTrendUp} from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import {useTranslation} from 'react-i18next';

const TREND_STYLES = {
  rising: {tone: 'notice', icon: faArrowTrendUp},
  falling: {tone: 'positive', icon: faArrowTrendDown},
  flat: {tone: 'neutral', icon: faArrowRight},
} as const;

interface BillTrendBadgeProps {
  direction: TrendDirection;
  /** Shows the arrow alone, to leave room for a second badge. */
  isCompact?: boolean;
}

export function BillTrendBadge({direction, isCompact = false}: BillTrendBadgeProps) {
  const {t} = useTranslation();
  return (
    <Badge
      {...TREND_STYLES[direction]}
      label={isCompact ? undefined : t(`bills.trends.${direction}`)}
    />
  );
}
