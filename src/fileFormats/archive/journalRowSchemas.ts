import {currencySchema} from '@domain/money/currencySchema';
import {createReceiptDraft} from '@domain/receipts/receiptDraft';
import {BILL_TYPES, CADENCES, EXPENSE_SOURCES, MOODS, SYNC_STATES} from '@domain/types';
import {z} from 'zod';

import {
  amountSchema,
  dateSchema,
  decimalSchema,
  entitySchema,
  homeAmountSchema,
  idSchema,
  rateSchema,
  receiptIdSchema,
  timeSchema,
  timestampSchema,
} from './fieldSchemas';

const referenceSchema = z.string().nullable();

export const expenseSchema = entitySchema.extend({
  amount: amountSchema,
  currency: currencySchema,
  homeAmount: homeAmountSchema.nullable(),
  homeCurrency: currencySchema,
  rateUsed: rateSchema.nullable(),
  usdRate: rateSchema.nullable(),
  originalHomeCurrency: currencySchema,
  originalHomeUsdRate: rateSchema.nullable(),
  merchant: z.string().nullable(),
  occurredAt: timestampSchema,
  localDate: dateSchema,
  localTime: timeSchema.nullable(),
  categoryId: idSchema,
  kindId: referenceSchema,
  payWithId: referenceSchema,
  moodEntryId: referenceSchema,
  billId: referenceSchema,
  deletedBillId: referenceSchema,
  billDueDate: dateSchema.nullable(),
  journalEntryId: referenceSchema,
  isJournalUnlinked: z.boolean(),
  receiptId: referenceSchema,
  note: z.string().nullable(),
  source: z.enum(EXPENSE_SOURCES),
  createdAt: timestampSchema,
});

export const billSchema = entitySchema.extend({
  name: z.string(),
  type: z.enum(BILL_TYPES),
  expectedAmount: amountSchema,
  currency: currencySchema,
  cadence: z.enum(CADENCES),
  anchorDate: dateSchema,
  nextDueDate: dateSchema,
  reminderDaysBefore: z.int().min(0).max(14),
  lastUsedAt: dateSchema.nullable(),
  active: z.boolean(),
  autopay: z.boolean(),
  categoryId: idSchema,
});

export const journalEntrySchema = entitySchema.extend({
  date: dateSchema,
  text: z.string(),
  moodEntryId: referenceSchema,
  // A conflict lasts until the user opens the entry, also across a restore.
  syncState: z.enum(SYNC_STATES).overwrite(state => (state === 'conflict' ? state : 'clean')),
});

export const moodEntrySchema = entitySchema.extend({
  date: dateSchema,
  mood: z.enum(MOODS),
  intensity: z.int().min(1).max(5),
  createdAt: timestampSchema,
});

/** The `imageUri` in the file is ignored: it is generated from the id. */
export const receiptSchema = entitySchema
  .extend({
    id: receiptIdSchema,
    rawText: z.string(),
    parsedMerchant: z.string().nullable(),
    // The expense holds the confirmed values, so a misread one is no reason to reject a backup.
    parsedAmount: decimalSchema.nullable().catch(null),
    parsedDate: dateSchema.nullable().catch(null),
    confidence: z.number().min(0).max(1).catch(0),
  })
  .transform(receipt => ({...createReceiptDraft(receipt.id), ...receipt}));
