import {addCalendarDays, addCalendarMonths} from '@domain/dates/calendarDate';
import {createReceiptDraft} from '@domain/receipts/receiptDraft';
import {advanceBill} from '@useCases/bills/advanceBill';
import {deleteBill, restoreBill} from '@useCases/bills/deleteBill';
import {markBillPaid} from '@useCases/bills/markBillPaid';
import {skipOccurrence, undoSkipOccurrence} from '@useCases/bills/skipOccurrence';
import {markSubscriptionUsed, updateBill} from '@useCases/bills/updateBill';
import {deleteExpense, restoreExpense} from '@useCases/expenses/deleteExpense';
import {generateInsights} from '@useCases/insights/generateInsights';
import {loadInbox, setInsightState} from '@useCases/insights/inbox';
import {
  acknowledgeJournalConflict,
  deleteJournalEntry,
  moveJournalEntry,
  restoreJournalText,
} from '@useCases/journal/editJournalEntry';
import {setJournalLink} from '@useCases/journal/setJournalLink';
import {deleteMood} from '@useCases/moods/deleteMood';

import type {Operation} from './Operation';
import {addBill, addExpense, addJournalText, addMood, addPaidBill} from './operationInputs';

/** The writes of daily use: expenses, moods, journal text, bills and inbox cards. */
export const JOURNAL_OPERATIONS: Record<string, Operation> = {
  saveExpense: context => () => addExpense(context),
  async saveExpenseWithEveryLink(context) {
    const {billId} = await addBill(context);
    const receipt = createReceiptDraft(context.services.generateId());
    return () => addExpense(context, {currency: 'EUR', mood: 'celebrating', billId, receipt});
  },
  async deleteExpense(context) {
    const {id} = await markBillPaid(context.services, await addBill(context));
    return () => deleteExpense(context.services, id);
  },
  async restoreExpense(context) {
    const expense = await deleteExpense(context.services, (await addExpense(context)).id);
    return () => restoreExpense(context.services, expense);
  },
  saveMood: context => () => addMood(context),
  async deleteMood(context) {
    const {id} = await addMood(context);
    return () => deleteMood(context.services, id);
  },
  saveJournalText: context => () => addJournalText(context),
  restoreJournalText:
    ({services, today}) =>
    () =>
      restoreJournalText(services, {date: today, text: 'Restored.'}),
  async moveJournalEntry(context) {
    await addJournalText(context);
    const targetDate = addCalendarDays(context.today, -1);
    return () => moveJournalEntry(context.services, {sourceDate: context.today, targetDate});
  },
  async deleteJournalEntry(context) {
    await addJournalText(context);
    return () => deleteJournalEntry(context.services, context.today);
  },
  async acknowledgeJournalConflict(context) {
    const {journalEntries} = context.services.repository;
    await addJournalText(context);
    const entry = await journalEntries.findByDate(context.today);
    await journalEntries.saveAll(entry ? [{...entry, syncState: 'conflict'}] : []);
    return () => acknowledgeJournalConflict(context.services, context.today);
  },
  async setJournalLink(context) {
    const {id} = await addExpense(context);
    return () => setJournalLink(context.services, {expenseId: id, isLinked: false});
  },
  saveBill: context => () => addBill(context),
  async updateBill(context) {
    const {billId} = await addBill(context);
    return () => updateBill(context.services, {id: billId, active: false});
  },
  async markSubscriptionUsed(context) {
    const {billId} = await addBill(context);
    return () => markSubscriptionUsed(context.services, billId);
  },
  async markBillPaid(context) {
    const occurrence = await addBill(context);
    return () => markBillPaid(context.services, occurrence);
  },
  async skipOccurrence(context) {
    const occurrence = await addBill(context);
    return () => skipOccurrence(context.services, occurrence);
  },
  async undoSkipOccurrence(context) {
    const occurrence = await addBill(context);
    await skipOccurrence(context.services, occurrence);
    return () => undoSkipOccurrence(context.services, occurrence);
  },
  async advanceBill(context) {
    const {billId} = await addBill(context, {
      autopay: true,
      nextDueDate: addCalendarMonths(context.today, -2),
    });
    return () => advanceBill(context.services, billId);
  },
  async deleteBill(context) {
    const billId = await addPaidBill(context);
    return () => deleteBill(context.services, billId);
  },
  async restoreBill(context) {
    const deletedBill = await deleteBill(context.services, await addPaidBill(context));
    return () => restoreBill(context.services, deletedBill);
  },
  async generateInsights(context) {
    await addExpense(context);
    return () => generateInsights(context.services, context.today);
  },
  async setInsightState({services, today}) {
    await generateInsights(services, today);
    const ids = (await loadInbox(services)).slice(0, 1).map(card => card.id);
    return () => setInsightState(services, {ids, state: 'read'});
  },
};
