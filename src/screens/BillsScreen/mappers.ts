import type {BillOverview} from '@domain/bills/billOverview';
import {DUE_STATUSES, getDueStatus} from '@domain/bills/dueStatus';
import type {CalendarDate} from '@domain/types';

import type {BillBadge} from './partials/BillListItem';

/** Returns the sections that have bills, overdue first. */
export function groupByDueStatus(overviews: readonly BillOverview[], today: CalendarDate) {
  return DUE_STATUSES.map(status => ({
    status,
    overviews: overviews.filter(({bill}) => getDueStatus(bill, today) === status),
  })).filter(section => section.overviews.length > 0);
}

/** A row has room for one badge beside its trend arrow. The bill's own screen shows them all. */
export function selectBadge({
  bill,
  anomaly,
  priceChange,
  isUnused,
  isRenewingSoon,
}: BillOverview): BillBadge | null {
  if (!bill.active) {
    return null;
  }
  if (anomaly) {
    return 'anomaly';
  }
  if (priceChange) {
    return 'priceChange';
  }
  if (isUnused) {
    return 'unused';
  }
  return isRenewingSoon ? 'renewal' : null;
}
