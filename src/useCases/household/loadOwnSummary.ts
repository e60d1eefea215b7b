import {createLaterTimestamp} from '@domain/entity';
import {sumUnconvertedCounts} from '@domain/expenses/totals';
import {parseSelection} from '@domain/household/profile';
import {isOptionSelected, type ShareOption} from '@domain/household/shareOptions';
import {
  buildSummaryId,
  type HouseholdSummary,
  householdSummarySchema,
  type StoredSummary,
} from '@domain/household/summary';
import type {CalendarMonth} from '@domain/types';
import {buildSummaryFileName, serializeSummary} from '@fileFormats/householdSummary/summaryFile';
import type {Services} from '@services/Services';
import Decimal from 'decimal.js';

import {loadShareOptions} from './loadShareOptions';

export interface OwnSummary {
  summary: HouseholdSummary;
  fileName: string;
  fileText: string;
  /** The selected options that have spending: the sources of `summary.lines`. */
  includedOptions: ShareOption[];
  lastSentSummary: StoredSummary | null;
}

/** Returns the current totals of the saved selection, or null when there is no selection yet. */
export async function loadOwnSummary(
  services: Services,
  month: CalendarMonth,
): Promise<OwnSummary | null> {
  const {repository, clock} = services;
  const {profile, options, homeCurrency} = await loadShareOptions(services, month);
  if (!profile) {
    return null;
  }
  const rates = await repository.exchangeRates.getRateTable();
  const summaryId = buildSummaryId(profile.senderId, month);
  const lastSentSummary = await repository.household.summaries.findById(summaryId);

  const selection = parseSelection(profile);
  const selectedOptions = options.filter(option => isOptionSelected(option, selection));
  const includedOptions = selectedOptions.filter(({line}) => !new Decimal(line.amount).isZero());
  const summary = householdSummarySchema.decode({
    senderId: profile.senderId,
    senderName: profile.displayName,
    month,
    createdAt: createLaterTimestamp(clock.now(), lastSentSummary?.createdAt),
    currency: homeCurrency,
    usdRate: rates[homeCurrency] ?? null,
    unconvertedCount: sumUnconvertedCounts(selectedOptions),
    lines: includedOptions.map(option => option.line),
  });
  return {
    summary,
    fileName: buildSummaryFileName(summary),
    fileText: serializeSummary(summary),
    includedOptions,
    lastSentSummary,
  };
}
