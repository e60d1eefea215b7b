import {compareSummaries, type HouseholdComparison} from '@domain/household/comparison';
import {type HouseholdSummary, parseStoredSummary} from '@domain/household/summary';
import type {CalendarMonth} from '@domain/types';
import type {Services} from '@services/Services';

import {loadOwnSummary, type OwnSummary} from './loadOwnSummary';

/** Whether the other members have the user's current totals. */
type SharingStatus = 'noSelection' | 'notShared' | 'outdated' | 'upToDate';

export interface HouseholdMonth extends HouseholdComparison {
  month: CalendarMonth;
  sharingStatus: SharingStatus;
  /** The other months that have a received summary, latest first. */
  otherMonths: CalendarMonth[];
}

function getSharingStatus({summary, lastSentSummary}: OwnSummary): SharingStatus {
  if (!lastSentSummary) {
    return 'notShared';
  }
  const isUnchanged =
    lastSentSummary.currency === summary.currency &&
    lastSentSummary.lines === JSON.stringify(summary.lines);
  return isUnchanged ? 'upToDate' : 'outdated';
}

/** The other phones convert at the rate that was sent, so a later rate change must not apply. */
function applySentRate({summary, lastSentSummary}: OwnSummary): HouseholdSummary {
  return lastSentSummary?.currency === summary.currency
    ? {...summary, usdRate: lastSentSummary.usdRate}
    : summary;
}

export async function loadHousehold(
  services: Services,
  month: CalendarMonth,
): Promise<HouseholdMonth> {
  const {household, exchangeRates} = services.repository;
  const {homeCurrency} = await services.settingsStorage.loadSettings();
  const own = await loadOwnSummary(services, month);
  const storedSummaries = await household.listSummariesByMonth(month);
  const receivedMonths = await household.listReceivedMonths();

  const comparison = compareSummaries({
    ownSummary: own && applySentRate(own),
    // A backup merged from another member's journal can hold the user's own summary as received.
    receivedSummaries: storedSummaries
      .filter(row => row.direction === 'received' && row.senderId !== own?.summary.senderId)
      .map(parseStoredSummary),
    homeCurrency,
    localRates: await exchangeRates.getRateTable(),
  });
  return {
    ...comparison,
    month,
    sharingStatus: own ? getSharingStatus(own) : 'noSelection',
    otherMonths: receivedMonths.filter(receivedMonth => receivedMonth !== month),
  };
}
