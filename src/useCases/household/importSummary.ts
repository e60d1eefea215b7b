import {BYTES_PER_MEGABYTE} from '@domain/fileSize';
import {createSummaryError} from '@domain/household/importErrors';
import {HOUSEHOLD_PROFILE_ID} from '@domain/household/profile';
import {buildSummaryId, type HouseholdSummary, type StoredSummary} from '@domain/household/summary';
import {MAX_SUMMARY_BYTE_COUNT, parseSummaryFile} from '@fileFormats/householdSummary/summaryFile';
import type {Services} from '@services/Services';

import {readFileBytes} from '../files/fileContent';
import {runWrite} from '../writeContext';
import {writeSummary} from './writeSummary';

/** Far above the summary limit, so that a full backup with photos is recognised as one. */
const MAX_PICKED_BYTE_COUNT = 256 * BYTES_PER_MEGABYTE;

interface SummaryImport {
  summary: HouseholdSummary;
  isReplacement: boolean;
}

function assertNewerSummary(
  {createdAt, senderName}: HouseholdSummary,
  storedSummary: StoredSummary,
): void {
  if (createdAt <= storedSummary.createdAt) {
    throw createSummaryError(
      createdAt === storedSummary.createdAt ? 'summaryAlreadyImported' : 'summaryOutdated',
      `createdAt must be after ${storedSummary.createdAt}, received ${createdAt}`,
      {senderName},
    );
  }
}

/** Rejects the user's own summary, and one that is not newer than the stored one. */
export function receiveSummary(
  services: Services,
  summary: HouseholdSummary,
): Promise<SummaryImport> {
  return runWrite(services, async context => {
    const {profiles, summaries} = context.queries.household;
    const profile = await profiles.findById(HOUSEHOLD_PROFILE_ID);
    const storedSummary = await summaries.findById(buildSummaryId(summary.senderId, summary.month));
    // A restored backup can replace the profile, so a sent summary may have an earlier sender id.
    if (summary.senderId === profile?.senderId || storedSummary?.direction === 'sent') {
      throw createSummaryError(
        'summaryIsOwn',
        `senderId ${summary.senderId} is this journal's own`,
      );
    }
    if (storedSummary) {
      assertNewerSummary(summary, storedSummary);
    }
    await writeSummary(context, summary, 'received');
    return {summary, isReplacement: storedSummary !== null};
  });
}

/** Opens the document picker and stores the picked summary. Returns null when the user cancels. */
export async function importSummary(services: Services): Promise<SummaryImport | null> {
  const file = await services.fileTransfer.pickFile(MAX_PICKED_BYTE_COUNT);
  if (!file) {
    return null;
  }
  const byteCount = Math.min(file.byteCount, MAX_SUMMARY_BYTE_COUNT + 1);
  const bytes = await readFileBytes(services.fileStorage, {...file, byteCount});
  return receiveSummary(services, parseSummaryFile(bytes));
}
