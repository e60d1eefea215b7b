import {exportSummary} from '@useCases/household/exportSummary';
import {importSummary} from '@useCases/household/importSummary';
import {loadOwnSummary} from '@useCases/household/loadOwnSummary';
import {saveHouseholdProfile} from '@useCases/household/saveHouseholdProfile';

export const TEST_MONTH = '2027-01';

export function buildSummaryLine(overrides = {}) {
  return {
    type: 'category',
    name: 'Groceries',
    builtInId: 'groceries',
    icon: 'basketShopping',
    color: 'green',
    amount: '100.00',
    ...overrides,
  };
}

export function buildSummary(overrides = {}) {
  return {
    senderId: 'partner',
    senderName: 'Partner',
    month: TEST_MONTH,
    createdAt: '2027-01-20T10:00:00.000Z',
    currency: 'USD',
    usdRate: '1',
    unconvertedCount: 0,
    lines: [buildSummaryLine()],
    ...overrides,
  };
}

/** Does not validate, so `overrides` can make the file invalid. */
export function buildSummaryText(overrides = {}) {
  return JSON.stringify(
    {format: 'spentiment-household-summary', version: 1, ...buildSummary(overrides)},
    null,
    2,
  );
}

export function saveSelection(services, overrides = {}) {
  return saveHouseholdProfile(services, {
    displayName: 'Housemate',
    categoryIds: ['groceries'],
    billIds: [],
    ...overrides,
  });
}

export async function exportSummaryText(services, month = TEST_MONTH) {
  const {summary} = await loadOwnSummary(services, month);
  await exportSummary(services, {summary, method: 'shareFile'});
  return services.fileTransfer.getLastExportedText();
}

export function importSummaryText(services, text) {
  services.fileTransfer.setPickedFile('summary.json', text);
  return importSummary(services);
}
