import {SYNC_STATES, type SyncState} from '@domain/types';
import {z} from 'zod';

import {parseJson} from '../parseJson';

/** The magnitude of a decimal string is checked as a number. The stored value stays a string. */
function createDecimalSchema(pattern: RegExp, min: number, max: number) {
  return z
    .string()
    .refine(
      text => pattern.test(text) && Number(text) >= min && Number(text) <= max,
      `must be a decimal string from ${min} to ${max}`,
    );
}

const THOUSANDTHS_PATTERN = /^\d{1,14}(?:\.\d{1,3})?$/;
const DECIMAL_PATTERN = /^\d{1,40}(?:\.\d{1,40})?$/;

export const amountSchema = createDecimalSchema(THOUSANDTHS_PATTERN, 0.001, 1e9);
export const homeAmountSchema = createDecimalSchema(THOUSANDTHS_PATTERN, 0, 1e13);
/** Wide enough for the quotient of any two USD rates. */
export const rateSchema = createDecimalSchema(DECIMAL_PATTERN, 1e-15, 1e15);
export const decimalSchema = z.string().regex(DECIMAL_PATTERN);

export const idSchema = z.string().min(1);
/** A receipt's id is also the name of its photo, so it must not be able to form a path. */
export const receiptIdSchema = z.string().regex(/^[\w-]{1,100}$/);
/** Screens look these keys up in plain objects, and have a default for an unknown one. */
export const catalogKeySchema = z.string().refine(key => !(key in Object.prototype));
export const countSchema = z.int().nonnegative();

export const dateSchema = z.iso.date();
export const timeSchema = z.iso.time({precision: -1});
export const timestampSchema = z.iso.datetime({precision: 3});
/** Every later edit must still have a four-digit year, or timestamps would not sort as text. */
export const editTimestampSchema = timestampSchema.refine(timestamp => timestamp < '9999');

export const entitySchema = z.object({
  id: idSchema,
  updatedAt: editTimestampSchema,
  // The state at export time does not carry over. The merge decides which rows are pending.
  syncState: z.enum(SYNC_STATES).overwrite((): SyncState => 'clean'),
});

/** Returns the schema of a text column that holds JSON matching `valueSchema`. */
export function createJsonTextSchema(valueSchema: z.ZodType) {
  return z.string().refine(text => valueSchema.safeParse(parseJson(text)).success);
}
