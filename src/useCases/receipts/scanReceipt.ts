import type {Queries} from '@db/repository';
import {AppError} from '@domain/AppError';
import {findSettledDueDate} from '@domain/bills/occurrences';
import {toCalendarDate} from '@domain/dates/calendarDate';
import {SUGGESTION_HISTORY_COUNT} from '@domain/expenses/suggestions';
import {matchBill} from '@domain/receipts/matchBill';
import {resolveMerchantName} from '@domain/receipts/merchantName';
import {parseReceipt} from '@domain/receipts/parser/parseReceipt';
import {findPrintedCurrency} from '@domain/receipts/printedCurrency';
import type {ReceiptReview} from '@domain/receipts/receiptReview';
import {buildMerchantField, buildReviewField, buildTotalField} from '@domain/receipts/reviewFields';
import {suggestCategory} from '@domain/receipts/suggestCategory';
import type {CurrencyCode, ReceiptDraft} from '@domain/types';
import type {Services} from '@services/Services';

import {recognizeWithTimeout} from './recognizeWithTimeout';

const KNOWN_MERCHANT_COUNT = 2000;

export interface ScanRequest {
  receipt: ReceiptDraft;
  /** Applies when neither the receipt nor a matching bill gives a currency. */
  defaultCurrency: CurrencyCode;
  signal: AbortSignal;
}

async function loadMerchantHistory({merchants, receipts}: Queries, printedName: string | null) {
  if (printedName === null) {
    return {merchant: null, recentCategoryIds: [], recentBillIds: []};
  }
  const knownNames = await merchants.listNamesByPrefix('', KNOWN_MERCHANT_COUNT);
  const merchant = resolveMerchantName(printedName, knownNames);
  const expenses = await receipts.listMerchantExpenses(merchant.name, SUGGESTION_HISTORY_COUNT);
  return {
    merchant,
    recentCategoryIds: expenses.map(expense => expense.categoryId),
    recentBillIds: expenses.flatMap(expense => expense.billId ?? []),
  };
}

async function readReceipt(
  {textRecognizer, fileStorage, clock, getDeviceLocale}: Services,
  {receipt, signal}: ScanRequest,
) {
  const photoUri = fileStorage.getPhotoUri(receipt.imageUri);
  const {lines} = await recognizeWithTimeout(textRecognizer, photoUri, signal);
  const today = toCalendarDate(clock.now());
  const parsed = parseReceipt(lines, {languageTag: getDeviceLocale().languageTag, today});
  // Any text yields a merchant, so a merchant alone is no evidence of a receipt.
  if (parsed.total === null && parsed.date === null) {
    throw new AppError('receiptUnreadable', `No total or date in ${lines.length} recognized lines`);
  }
  return {lines, parsed, today};
}

/** Reads the photo of `request.receipt` and proposes an expense. It writes nothing. */
export async function scanReceipt(
  services: Services,
  request: ScanRequest,
): Promise<ReceiptReview> {
  const {repository} = services;
  const {lines, parsed, today} = await readReceipt(services, request);
  const {total, date, confidence} = parsed;
  const {merchant, ...history} = await loadMerchantHistory(repository, parsed.merchant);
  const printedCurrency = total ? findPrintedCurrency(lines, total) : null;
  const evidence = {...history, lines, printedMerchant: parsed.merchant, printedCurrency};
  const bill = total ? matchBill({...evidence, total}, await repository.bills.listAll()) : null;
  const currency = printedCurrency ?? bill?.currency ?? request.defaultCurrency;

  return {
    receipt: {
      ...request.receipt,
      rawText: lines.join('\n'),
      parsedMerchant: parsed.merchant,
      parsedAmount: total,
      parsedDate: date,
      confidence: Math.min(confidence.merchant, confidence.total, confidence.date),
    },
    merchant: buildMerchantField(merchant, confidence.merchant),
    total: buildTotalField(total, confidence.total, currency),
    date: buildReviewField(date, confidence.date),
    currency,
    category: suggestCategory(
      {...evidence, billCategoryId: bill?.categoryId ?? null},
      await repository.categories.listAll(),
    ),
    bill: bill && {id: bill.id, name: bill.name, dueDate: findSettledDueDate(bill, date ?? today)},
  };
}
