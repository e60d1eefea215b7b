import {MAX_NAME_LENGTH} from '@domain/labels';
import {currencySchema} from '@domain/money/currencySchema';
import {sumAmounts} from '@domain/money/statistics';
import type {CalendarMonth, DecimalString, Entity} from '@domain/types';
import {z} from 'zod';

const MAX_SUMMARY_LINE_COUNT = 1000;
export const SUMMARY_DIRECTIONS = ['sent', 'received'] as const;

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
/** A key indexes plain objects, so it must not name an inherited property such as `constructor`. */
const keySchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine(key => !(key in Object.prototype));
/** Normalizes to UTC with milliseconds, so that two timestamps compare as text. */
const timestampSchema = z.iso
  .datetime({offset: true})
  .transform(text => new Date(text).toISOString())
  .pipe(z.iso.datetime());

const summaryLineSchema = z.object({
  type: z.enum(['category', 'bill']),
  name: nameSchema,
  /** The id of a built-in category that the sender has not renamed. Null on every other line. */
  builtInId: keySchema.nullable(),
  icon: keySchema,
  color: keySchema,
  amount: z.string().regex(/^\d{1,16}(\.\d{1,3})?$/),
});

export const summaryLinesSchema = z.array(summaryLineSchema).max(MAX_SUMMARY_LINE_COUNT);

/** One person's totals for one month. These are the only fields that leave the phone. */
export const householdSummarySchema = z.object({
  senderId: keySchema,
  senderName: nameSchema,
  month: z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/),
  /** Orders the summaries of one sender and month. */
  createdAt: timestampSchema,
  /** The sender's home currency, and the currency of every line. */
  currency: currencySchema,
  /** The sender's units of `currency` for one USD, so that every phone converts at one rate. */
  usdRate: z
    .string()
    .regex(/^\d{1,20}(\.\d{1,20})?$/)
    .refine(rate => Number(rate) > 0)
    .nullable(),
  /** The expenses that the lines omit because they have no exchange rate. */
  unconvertedCount: z.int().nonnegative(),
  lines: summaryLinesSchema,
});

export type SummaryLine = z.infer<typeof summaryLineSchema>;
export type HouseholdSummary = z.infer<typeof householdSummarySchema>;

/** The latest summary of one sender and month. `id` comes from `buildSummaryId`. */
export interface StoredSummary extends Entity, Omit<HouseholdSummary, 'lines'> {
  direction: (typeof SUMMARY_DIRECTIONS)[number];
  /** JSON text that matches `summaryLinesSchema`. */
  lines: string;
}

export function buildSummaryId(senderId: string, month: CalendarMonth): string {
  return `${senderId}:${month}`;
}

export function parseStoredSummary(row: StoredSummary): HouseholdSummary {
  return householdSummarySchema.parse({...row, lines: JSON.parse(row.lines)});
}

export function sumLines(lines: readonly Pick<SummaryLine, 'amount'>[]): DecimalString {
  return sumAmounts(lines.map(line => line.amount)).toFixed();
}
