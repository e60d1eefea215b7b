import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import {toCalendarMonth} from '@domain/dates/calendarMonth';
import {exportSummary} from '@useCases/household/exportSummary';
import {loadOwnSummary} from '@useCases/household/loadOwnSummary';
import {removeSummary, restoreSummary} from '@useCases/household/removeSummary';
import {
  removeCategory,
  removePayWithSource,
  removeSpendingKind,
} from '@useCases/labels/removeLabels';
import {refreshRates, restoreBundledRate} from '@useCases/rates/bundledRates';
import {removeRate, saveManualRate} from '@useCases/rates/editRates';
import {deleteUnusedPhotos} from '@useCases/receipts/deleteUnusedPhotos';
import {fixRepairIssue, setRepairIssueStatus} from '@useCases/repair/resolveRepairIssue';

import type {Operation} from './Operation';
import {
  addCategory,
  addDuplicateSourceFinding,
  addExpense,
  addHouseholdProfile,
  addKind,
  addReceivedSummary,
  addSource,
} from './operationInputs';

const MANUAL_RATE = {currency: 'EUR', rate: '0.9'};

/** The writes of Settings, Cleanup & Repair and Household. */
export const SETTINGS_OPERATIONS: Record<string, Operation> = {
  saveCategory: context => () => addCategory(context),
  saveSpendingKind: context => () => addKind(context),
  savePayWithSource: context => () => addSource(context),
  async removeCategory(context) {
    const {categoryId} = await addExpense(context, {categoryId: await addCategory(context)});
    return () => removeCategory(context.services, {categoryId, replacementId: OTHER_CATEGORY_ID});
  },
  async removeSpendingKind(context) {
    const kindId = await addKind(context);
    await addExpense(context, {kindId});
    return () => removeSpendingKind(context.services, kindId);
  },
  async removePayWithSource(context) {
    const payWithId = await addSource(context);
    await addExpense(context, {payWithId});
    return () => removePayWithSource(context.services, payWithId);
  },
  saveManualRate:
    ({services}) =>
    () =>
      saveManualRate(services, MANUAL_RATE),
  async removeRate({services}) {
    await saveManualRate(services, MANUAL_RATE);
    return () => removeRate(services, MANUAL_RATE.currency);
  },
  async restoreBundledRate({services}) {
    await saveManualRate(services, MANUAL_RATE);
    return () => restoreBundledRate(services, MANUAL_RATE.currency);
  },
  async refreshRates(context) {
    await removeRate(context.services, 'JPY');
    await addExpense(context, {amount: '500', currency: 'JPY'});
    return () => refreshRates(context.services);
  },
  async fixRepairIssue(context) {
    const finding = await addDuplicateSourceFinding(context);
    return () => fixRepairIssue(context.services, finding);
  },
  async setRepairIssueStatus(context) {
    const finding = await addDuplicateSourceFinding(context);
    return () => setRepairIssueStatus(context.services, {finding, status: 'ignored'});
  },
  saveHouseholdProfile: context => () => addHouseholdProfile(context),
  async exportSummary(context) {
    await addHouseholdProfile(context);
    const own = await loadOwnSummary(context.services, toCalendarMonth(context.today));
    return async () =>
      own && exportSummary(context.services, {summary: own.summary, method: 'saveFile'});
  },
  importSummary: context => () => addReceivedSummary(context),
  async removeSummary(context) {
    const summaryId = await addReceivedSummary(context);
    return () => removeSummary(context.services, summaryId);
  },
  async restoreSummary(context) {
    const summary = await removeSummary(context.services, await addReceivedSummary(context));
    return () => restoreSummary(context.services, summary);
  },
  async deleteUnusedPhotos({services}) {
    await services.fileStorage.writePhotoBase64(`${services.generateId()}.jpg`, btoa('photo'));
    return () => deleteUnusedPhotos(services, () => false);
  },
};
