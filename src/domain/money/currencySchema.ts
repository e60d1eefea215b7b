import {z} from 'zod';

/** Checks the syntax of an ISO 4217 code, not that the currency exists. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
