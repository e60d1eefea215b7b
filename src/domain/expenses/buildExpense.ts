import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import {toCalendarDate, toLocalInstant, toTimeOfDay} from '@domain/dates/calendarDate';
import {createEditStamp} from '@domain/entity';
import {assertValidAmount} from '@domain/money/amountInput';
import {
  assertValidHomeAmount,
  convertToHomeCurrency,
  type RateTable,
} from '@domain/money/conversion';
import {trimToNull} from '@domain/text';
import type {Conversion, CurrencyCode, Expense, Timestamp} from '@domain/types';
import Decimal from 'decimal.js';

import type {ExpenseInput} from './expenseInput';

interface ExpenseContext {
  /** The stored row when `input` edits one. */
  previous: Expense | null;
  now: Date;
  homeCurrency: CurrencyCode;
  rates: RateTable;
  moodEntryId: string | null;
  /** The journal entry of the expense's date. */
  journalEntryId: string | null;
}

/** An edit keeps the stored rates, so it never moves an expense to a newer rate. */
export function resolveConversion(
  {amount, currency}: Pick<ExpenseInput, 'amount' | 'currency'>,
  {previous, homeCurrency, rates}: Pick<ExpenseContext, 'previous' | 'homeCurrency' | 'rates'>,
): Conversion {
  if (previous?.currency !== currency) {
    return convertToHomeCurrency({amount, currency}, homeCurrency, rates);
  }
  const isUnchanged =
    previous.homeCurrency === homeCurrency && new Decimal(amount).equals(previous.amount);
  return isUnchanged ? previous : convertToHomeCurrency({...previous, amount}, homeCurrency, rates);
}

export function resolveOccurredAt(
  {localDate, localTime}: ExpenseInput,
  {previous, now}: Pick<ExpenseContext, 'previous' | 'now'>,
): Timestamp {
  if (previous?.localDate === localDate && previous.localTime === localTime) {
    return previous.occurredAt;
  }
  // The seconds of `now` order the expenses that are logged within one minute.
  const isCurrentMinute = localDate === toCalendarDate(now) && localTime === toTimeOfDay(now);
  return (isCurrentMinute ? now : toLocalInstant(localDate, localTime)).toISOString();
}

/** Returns the row that stores `input`. Throws an AppError when an amount is out of range. */
export function buildExpense(input: ExpenseInput, context: ExpenseContext): Expense {
  const {previous, now} = context;
  assertValidAmount(input.amount, input.currency);
  const conversion = resolveConversion(input, context);
  assertValidHomeAmount(conversion.homeAmount);
  const isJournalUnlinked = previous?.isJournalUnlinked ?? false;
  return {
    id: input.id,
    amount: input.amount,
    currency: input.currency,
    homeAmount: conversion.homeAmount,
    homeCurrency: conversion.homeCurrency,
    rateUsed: conversion.rateUsed,
    usdRate: conversion.usdRate,
    originalHomeCurrency: conversion.originalHomeCurrency,
    originalHomeUsdRate: conversion.originalHomeUsdRate,
    merchant: trimToNull(input.merchant),
    occurredAt: resolveOccurredAt(input, context),
    localDate: input.localDate,
    localTime: input.localTime,
    categoryId: input.categoryId ?? OTHER_CATEGORY_ID,
    kindId: input.kindId ?? null,
    payWithId: input.payWithId ?? null,
    moodEntryId: context.moodEntryId,
    billId: input.billId ?? null,
    billDueDate: input.billDueDate ?? null,
    deletedBillId: previous && input.billDueDate && !input.billId ? previous.deletedBillId : null,
    journalEntryId: isJournalUnlinked ? null : context.journalEntryId,
    isJournalUnlinked,
    receiptId: input.receipt?.id ?? null,
    note: trimToNull(input.note),
    source: previous?.source ?? input.source ?? 'manual',
    createdAt: previous?.createdAt ?? now.toISOString(),
    ...createEditStamp(now, previous),
  };
}
