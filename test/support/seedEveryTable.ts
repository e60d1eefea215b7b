import {deleteExpense} from '@useCases/expenses/deleteExpense';
import {generateInsights} from '@useCases/insights/generateInsights';
import {saveCategory} from '@useCases/labels/saveCategory';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';
import {refreshRates} from '@useCases/rates/bundledRates';
import {removeRate, saveManualRate} from '@useCases/rates/editRates';
import {findRepairIssues} from '@useCases/repair/findRepairIssues';
import {setRepairIssueStatus} from '@useCases/repair/resolveRepairIssue';

import {storeReceipt, writeText} from './backupBuilders';
import {addBill, addPastPayments} from './billBuilders';
import {addExpense, addMood, TEST_DATE} from './builders';
import {buildStatement, importText} from './csvBuilders';
import {buildSummaryText, importSummaryText, saveSelection} from './householdBuilders';

/** A grey JPEG of 8 × 8 pixels. */
const PHOTO_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAB//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AZX//2Q==';

/** Writes, through the use cases, at least one row in every table, a photo and some settings. */
export async function seedEveryTable(services) {
  await services.settingsStorage.updateSettings({
    homeCurrency: 'EUR',
    theme: 'dark',
    dailyReminderTime: '20:30',
  });
  await refreshRates(services);
  await saveManualRate(services, {currency: 'GBP', rate: '0.75'});
  await removeRate(services, 'JPY');
  await saveCategory(services, {
    id: 'pets',
    name: 'Pets',
    icon: 'paw',
    color: 'brown',
    archived: false,
  });
  await savePayWithSource(services, {id: 'visa', name: 'Visa', type: 'card'});

  await addMood(services, 'calm');
  await writeText(
    services,
    'Café with "old" friends.\nКафе, 咖啡, ☕ and 🙂 {all} in one day \\o/',
  );
  const receipt = {
    ...(await storeReceipt(services, Buffer.from(PHOTO_BASE64, 'base64'))),
    rawText: 'PET CORNER\nTOTAL 10.00',
    parsedMerchant: 'PET CORNER',
    parsedAmount: '10.00',
    parsedDate: TEST_DATE,
    confidence: 2 / 3,
  };
  await addExpense(services, {
    merchant: 'Pet Corner',
    note: 'Food',
    categoryId: 'pets',
    kindId: 'need',
    payWithId: 'visa',
    source: 'receipt',
    receipt,
  });
  await addExpense(services, {amount: '1200', currency: 'JPY'});
  await deleteExpense(services, (await addExpense(services)).id);
  await addPastPayments(services, await addBill(services), ['40.00', '42.00', '45.00', '48.00']);

  await importText(services, buildStatement('2027-01-15,Green Market,-24.50'));
  await saveSelection(services);
  await importSummaryText(services, buildSummaryText());
  await generateInsights(services, TEST_DATE);
  const {openFindings} = await findRepairIssues(services);
  await setRepairIssueStatus(services, {finding: openFindings[0], status: 'ignored'});
}
