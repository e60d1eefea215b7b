import {normalizeText} from '@domain/text';
import type {CalendarDate, DecimalString} from '@domain/types';

import {findDate} from './date/findDate';
import {findMerchant} from './merchant/findMerchant';
import {findTotal} from './total/findTotal';

export interface ParsedReceipt {
  merchant: string | null;
  date: CalendarDate | null;
  /** Positive, with as many fraction digits as the receipt prints. */
  total: DecimalString | null;
  /** From 0 to 1, and 0 for a missing field. A field below 0.5 needs review. */
  confidence: {merchant: number; date: number; total: number};
}

/** `lines` are the rows of the receipt from top to bottom. */
export function parseReceipt(
  lines: string[],
  {languageTag, today}: {languageTag: string; today: CalendarDate},
): ParsedReceipt {
  const normalizedLines = lines.map(normalizeText);
  const merchant = findMerchant(lines);
  const date = findDate(normalizedLines, languageTag, today);
  const total = findTotal(normalizedLines, languageTag);
  return {
    merchant: merchant.value,
    date: date.value,
    total: total.value,
    confidence: {merchant: merchant.confidence, date: date.confidence, total: total.confidence},
  };
}
