import type {BillInput} from '@domain/bills/buildBill';
import {getPreviousDueDate} from '@domain/bills/occurrences';
import {addCalendarDays, toCalendarDate} from '@domain/dates/calendarDate';
import type {DecimalString} from '@domain/types';
import type {Services} from '@services/Services';
import {markBillPaid} from '@useCases/bills/markBillPaid';
import {saveBill} from '@useCases/bills/saveBill';

interface SampleBill extends Partial<BillInput> {
  name: string;
  expectedAmount: DecimalString;
  dueInDays: number;
  /** Oldest first. */
  paymentAmounts: DecimalString[];
  paidDaysEarly?: number;
  usedDaysAgo?: number;
}

function repeatAmount(amount: DecimalString, count: number): DecimalString[] {
  return Array(count).fill(amount);
}

const SAMPLE_BILLS: SampleBill[] = [
  {
    name: 'Electricity',
    categoryId: 'utilities',
    expectedAmount: '86.00',
    dueInDays: 2,
    paidDaysEarly: 2,
    paymentAmounts: ['66.00', '69.00', '71.00', '76.00', '81.00', '86.00'],
  },
  {
    name: 'Mobile plan',
    categoryId: 'utilities',
    expectedAmount: '24.00',
    dueInDays: -2,
    paidDaysEarly: -1,
    paymentAmounts: ['33.00', '31.50', '29.00', '27.50', '25.00', '24.00'],
  },
  {
    name: 'Water',
    categoryId: 'utilities',
    expectedAmount: '45.00',
    dueInDays: 18,
    paymentAmounts: ['44.20', '45.80', '43.90', '46.10', '45.00', '70.40'],
  },
  {
    name: 'Rent',
    type: 'commitment',
    categoryId: 'housing',
    expectedAmount: '1200.00',
    dueInDays: 11,
    paymentAmounts: repeatAmount('1200.00', 6),
  },
  {
    name: 'Film streaming',
    type: 'subscription',
    categoryId: 'subscriptions',
    expectedAmount: '17.99',
    autopay: true,
    dueInDays: 5,
    usedDaysAgo: 3,
    paymentAmounts: [...repeatAmount('15.49', 5), '17.99'],
  },
  {
    name: 'Gym',
    type: 'subscription',
    categoryId: 'health',
    expectedAmount: '39.00',
    autopay: true,
    dueInDays: 9,
    usedDaysAgo: 45,
    paymentAmounts: repeatAmount('39.00', 6),
  },
  {
    name: 'Photo storage',
    type: 'subscription',
    categoryId: 'subscriptions',
    cadence: 'yearly',
    expectedAmount: '59.00',
    reminderDaysBefore: 7,
    dueInDays: 12,
    usedDaysAgo: 6,
    paymentAmounts: [],
  },
  {
    name: 'Language app',
    type: 'subscription',
    categoryId: 'entertainment',
    expectedAmount: '9.99',
    active: false,
    dueInDays: -70,
    paymentAmounts: repeatAmount('9.99', 3),
  },
];

const EXTREME_BILLS: SampleBill[] = [
  {
    name: 'The Extraordinarily Long-Named Metropolitan Water and Heating Cooperative',
    expectedAmount: '1000000000',
    currency: 'CHF',
    dueInDays: -3,
    paymentAmounts: [...repeatAmount('500000000', 5), '1000000000'],
  },
  {
    name: 'Tokyo storage',
    expectedAmount: '8000',
    currency: 'JPY',
    cadence: 'weekly',
    dueInDays: 0,
    paymentAmounts: ['8000'],
  },
];

async function writeSampleBill(
  services: Services,
  {dueInDays, paymentAmounts, paidDaysEarly = 0, usedDaysAgo, ...fields}: SampleBill,
) {
  const today = toCalendarDate(services.clock.now());
  const bill = await saveBill(services, {
    id: services.generateId(),
    type: 'bill',
    currency: 'USD',
    cadence: 'monthly',
    nextDueDate: addCalendarDays(today, dueInDays),
    lastUsedAt: usedDaysAgo === undefined ? null : addCalendarDays(today, -usedDaysAgo),
    ...fields,
  });
  const payWithId = bill.type === 'commitment' ? 'sample-bank' : 'sample-visa';
  let dueDate = bill.nextDueDate;
  for (const amount of [...paymentAmounts].reverse()) {
    dueDate = getPreviousDueDate(bill, dueDate);
    const date = addCalendarDays(dueDate, -paidDaysEarly);
    await markBillPaid(services, {billId: bill.id, dueDate, date, amount, payWithId});
  }
}

/** Writes one bill for each state: rising, falling, unusual, repriced, unused, overdue, inactive. */
export async function seedSampleBills(services: Services): Promise<void> {
  for (const bill of SAMPLE_BILLS) {
    await writeSampleBill(services, bill);
  }
}

/** Writes layout edge cases: a long name, 1e9 amounts and a missing rate. */
export async function seedExtremeBills(services: Services): Promise<void> {
  for (const bill of EXTREME_BILLS) {
    await writeSampleBill(services, bill);
  }
}
