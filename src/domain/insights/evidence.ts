import {isCalendarDate} from '@domain/dates/calendarDate';
import {currencySchema} from '@domain/money/currencySchema';
import {MOODS} from '@domain/types';
import {z} from 'zod';

const amountSchema = z.string().regex(/^\d{1,20}(\.\d{1,20})?$/);
const dateSchema = z.string().refine(isCalendarDate);
const countSchema = z.int().nonnegative();

/** `currency` is the currency of every amount in the evidence. */
const baseSchema = z.object({currency: currencySchema});
const billSchema = baseSchema.extend({
  billId: z.string(),
  billName: z.string(),
  categoryId: z.string(),
});
const moodAverageSchema = z.object({
  mood: z.enum(MOODS),
  total: amountSchema,
  average: amountSchema,
  dayCount: countSchema,
});

/** The figures from which a card's title and body are rendered. It never holds journal text. */
export const insightEvidenceSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({
    kind: z.literal('moodSpend'),
    isClear: z.boolean(),
    subject: moodAverageSchema,
    baseline: moodAverageSchema,
  }),
  baseSchema.extend({
    kind: z.literal('overspend'),
    date: dateSchema,
    total: amountSchema,
    medianTotal: amountSchema,
    mood: z.enum(MOODS).nullable(),
  }),
  baseSchema.extend({
    kind: z.literal('estimate'),
    date: dateSchema,
    totalToDate: amountSchema,
    estimatedTotal: amountSchema,
    isEarly: z.boolean(),
  }),
  billSchema.extend({
    kind: z.literal('billTrend'),
    direction: z.enum(['rising', 'falling']),
    firstAmount: amountSchema,
    amount: amountSchema,
    paymentCount: countSchema,
  }),
  billSchema.extend({
    kind: z.literal('billAnomaly'),
    amount: amountSchema,
    medianAmount: amountSchema,
  }),
  billSchema.extend({
    kind: z.literal('priceChange'),
    previousAmount: amountSchema,
    amount: amountSchema,
    yearlyDifference: amountSchema,
  }),
  billSchema.extend({
    kind: z.literal('waste'),
    monthlyAmount: amountSchema,
    lastUsedAt: dateSchema.nullable(),
  }),
  billSchema.extend({kind: z.literal('renewal'), amount: amountSchema, dueDate: dateSchema}),
]);

export const insightRefIdsSchema = z.array(z.string());

export type InsightEvidence = z.infer<typeof insightEvidenceSchema>;
