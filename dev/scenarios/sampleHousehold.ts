import {BUILT_IN_CATEGORIES} from '@data/builtInLabels';
import {toCalendarDate} from '@domain/dates/calendarDate';
import {offsetMonth, toCalendarMonth} from '@domain/dates/calendarMonth';
import type {HouseholdSummary, SummaryLine} from '@domain/household/summary';
import type {DecimalString} from '@domain/types';
import type {Services} from '@services/Services';
import {receiveSummary} from '@useCases/household/importSummary';
import {loadOwnSummary} from '@useCases/household/loadOwnSummary';
import {saveHouseholdProfile} from '@useCases/household/saveHouseholdProfile';
import {writeSummary} from '@useCases/household/writeSummary';
import {runWrite} from '@useCases/writeContext';
import {subHours} from 'date-fns/subHours';

const SHARED_BILL_CATEGORY_IDS = ['housing', 'utilities'];
const LONG_NAME = 'The Flatmate in the Extraordinarily Small Room at the Top of the Stairs';
const INTERNET_LINE: SummaryLine = {
  type: 'bill',
  name: 'Internet',
  builtInId: null,
  icon: 'wifi',
  color: 'cyan',
  amount: '49.99',
};

function buildCategoryLines(amountsById: Record<string, DecimalString>): SummaryLine[] {
  return BUILT_IN_CATEGORIES.flatMap(({id, ...category}) => {
    const amount = amountsById[id];
    return amount ? {type: 'category', builtInId: id, amount, ...category} : [];
  });
}

function getCurrentMonth({clock}: Services) {
  return toCalendarMonth(toCalendarDate(clock.now()));
}

function addSummary(services: Services, overrides: Partial<HouseholdSummary>) {
  return receiveSummary(services, {
    senderId: 'sample-partner',
    senderName: 'Partner',
    month: getCurrentMonth(services),
    createdAt: subHours(services.clock.now(), 2).toISOString(),
    currency: 'USD',
    usdRate: '1',
    unconvertedCount: 0,
    lines: [],
    ...overrides,
  });
}

/** Two people this month, and three people with two home currencies in the month before. */
export async function seedSampleHousehold(services: Services): Promise<void> {
  const currentMonth = getCurrentMonth(services);
  const previousMonth = offsetMonth(currentMonth, -1);
  const bills = await services.repository.bills.listAll();
  await saveHouseholdProfile(services, {
    displayName: 'Housemate',
    categoryIds: ['groceries', 'dining'],
    billIds: bills
      .filter(bill => SHARED_BILL_CATEGORY_IDS.includes(bill.categoryId))
      .map(bill => bill.id),
  });
  const own = await loadOwnSummary(services, currentMonth);
  if (own) {
    await runWrite(services, context => writeSummary(context, own.summary, 'sent'));
  }

  await addSummary(services, {
    lines: [
      ...buildCategoryLines({groceries: '486.35', dining: '142.60', travel: '618.00'}),
      INTERNET_LINE,
    ],
  });
  await addSummary(services, {
    month: previousMonth,
    lines: [...buildCategoryLines({groceries: '612.10', dining: '208.45'}), INTERNET_LINE],
  });
  await addSummary(services, {
    senderId: 'sample-flatmate',
    senderName: 'Flatmate',
    month: previousMonth,
    currency: 'EUR',
    usdRate: '0.88',
    lines: buildCategoryLines({groceries: '274.80', entertainment: '96.00'}),
  });
}

/** Adds a long name, 1e9 amounts, and a sender whose currency has no rate. */
export async function seedExtremeHousehold(services: Services): Promise<void> {
  const amount = '1000000000.00';
  await addSummary(services, {
    senderId: 'extreme-flatmate',
    senderName: LONG_NAME,
    unconvertedCount: 2,
    lines: [
      ...buildCategoryLines({groceries: amount}),
      {...INTERNET_LINE, name: LONG_NAME, amount},
    ],
  });
  await addSummary(services, {
    senderId: 'extreme-guest',
    senderName: 'Guest',
    month: offsetMonth(getCurrentMonth(services), -1),
    currency: 'JPY',
    usdRate: null,
    lines: buildCategoryLines({dining: '48000'}),
  });
}
