import type {BillInput} from '@domain/bills/buildBill';
import {toCalendarMonth} from '@domain/dates/calendarMonth';
import type {ExpenseInput} from '@domain/expenses/expenseInput';
import {buildSummaryId} from '@domain/household/summary';
import {buildDuplicateSourceFindings} from '@domain/repair/repairFindings';
import type {PickedFile} from '@services/FileTransfer';
import type {Services} from '@services/Services';
import {markBillPaid} from '@useCases/bills/markBillPaid';
import {saveBill} from '@useCases/bills/saveBill';
import {saveExpense} from '@useCases/expenses/saveExpense';
import {appendUtf8Text} from '@useCases/files/fileContent';
import {receiveSummary} from '@useCases/household/importSummary';
import {saveHouseholdProfile} from '@useCases/household/saveHouseholdProfile';
import {saveJournalText} from '@useCases/journal/editJournalEntry';
import {saveCategory} from '@useCases/labels/saveCategory';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';
import {saveSpendingKind} from '@useCases/labels/saveSpendingKind';
import {saveMood} from '@useCases/moods/saveMood';

import type {OperationContext} from './Operation';

function buildExpenseInput({services, today}: OperationContext): ExpenseInput {
  return {
    id: services.generateId(),
    amount: '12.40',
    currency: 'USD',
    merchant: 'Corner Café',
    categoryId: 'coffee',
    localDate: today,
    localTime: '09:15',
  };
}

function buildBillInput({services, today}: OperationContext): BillInput {
  return {
    id: services.generateId(),
    name: 'Gym',
    type: 'subscription',
    expectedAmount: '39.00',
    currency: 'USD',
    cadence: 'monthly',
    nextDueDate: today,
  };
}

export function addExpense(context: OperationContext, overrides: Partial<ExpenseInput> = {}) {
  return saveExpense(context.services, {...buildExpenseInput(context), ...overrides});
}

export function addMood({services, today}: OperationContext) {
  return saveMood(services, {id: services.generateId(), date: today, mood: 'calm', intensity: 3});
}

/** Returns the open occurrence of a new bill. */
export async function addBill(context: OperationContext, overrides: Partial<BillInput> = {}) {
  const bill = await saveBill(context.services, {...buildBillInput(context), ...overrides});
  return {billId: bill.id, dueDate: bill.nextDueDate};
}

export async function addPaidBill(context: OperationContext): Promise<string> {
  const occurrence = await addBill(context);
  await markBillPaid(context.services, occurrence);
  return occurrence.billId;
}

export function addJournalText({services, today}: OperationContext) {
  return saveJournalText(services, {date: today, text: 'Walked home the long way. '.repeat(20)});
}

export async function addCategory({services}: OperationContext): Promise<string> {
  const id = services.generateId();
  await saveCategory(services, {id, name: 'Pets', icon: 'paw', color: 'brown', archived: false});
  return id;
}

export async function addKind({services}: OperationContext): Promise<string> {
  const id = services.generateId();
  await saveSpendingKind(services, {id, name: 'Habit', archived: false});
  return id;
}

export async function addSource({services}: OperationContext): Promise<string> {
  const id = services.generateId();
  await savePayWithSource(services, {id, name: 'Travel card', type: 'card'});
  return id;
}

export function addHouseholdProfile({services}: OperationContext) {
  return saveHouseholdProfile(services, {
    displayName: 'Housemate',
    categoryIds: ['groceries', 'dining'],
    billIds: [],
  });
}

/** Returns the id of a summary from a new sender. */
export async function addReceivedSummary({services, today}: OperationContext): Promise<string> {
  const {summary} = await receiveSummary(services, {
    senderId: services.generateId(),
    senderName: 'Partner',
    month: toCalendarMonth(today),
    createdAt: services.clock.now().toISOString(),
    currency: 'USD',
    usdRate: '1',
    unconvertedCount: 0,
    lines: [],
  });
  return buildSummaryId(summary.senderId, summary.month);
}

export async function addDuplicateSourceFinding(context: OperationContext) {
  await addSource(context);
  await addExpense(context, {payWithId: await addSource(context)});
  const sources = await context.services.repository.payWithSources.listAll();
  const [finding] = buildDuplicateSourceFindings(sources);
  if (finding?.kind !== 'duplicateSource') {
    throw new Error(`Expected a duplicateSource finding, received ${finding?.kind}`);
  }
  return finding;
}

export async function addTextFile({fileStorage}: Services, text: string): Promise<PickedFile> {
  const name = 'input.csv';
  const uri = await fileStorage.createTemporaryFile(name);
  await appendUtf8Text(fileStorage, uri, text);
  return {uri, name, byteCount: Buffer.byteLength(text)};
}
