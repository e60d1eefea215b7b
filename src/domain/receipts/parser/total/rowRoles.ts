import type {KeywordKind} from '../keywords/KeywordTable';
import {hasKeyword} from '../keywords/matchKeywords';

export type RowRole =
  | 'total'
  | 'finalTotal'
  | 'subtotal'
  | 'tax'
  | 'surcharge'
  | 'discount'
  | 'rounding'
  | 'tendered'
  | 'card'
  | 'change'
  | 'taxSummary'
  | 'informational'
  | 'unlabelled';

export const TOTAL_ROLES: RowRole[] = ['total', 'finalTotal'];
export const SUM_ROLES: RowRole[] = [...TOTAL_ROLES, 'subtotal'];
export const PAYMENT_ROLES: RowRole[] = ['tendered', 'card', 'change'];

/** The first entry whose keywords are all present wins, so "total tax" is tax and not a total. */
const ROLES_BY_PRECEDENCE: {role: RowRole; keywords: KeywordKind[]}[] = [
  {role: 'informational', keywords: ['informational']},
  {role: 'informational', keywords: ['tipSuggestion']},
  {role: 'change', keywords: ['change']},
  {role: 'subtotal', keywords: ['subtotal']},
  {role: 'tax', keywords: ['includedTax']},
  {role: 'finalTotal', keywords: ['finalTotal']},
  {role: 'total', keywords: ['total', 'inclusive']},
  {role: 'rounding', keywords: ['rounding']},
  {role: 'discount', keywords: ['discount']},
  {role: 'tax', keywords: ['tax']},
  {role: 'surcharge', keywords: ['surcharge']},
  {role: 'card', keywords: ['card']},
  {role: 'tendered', keywords: ['tendered']},
  {role: 'total', keywords: ['total']},
  {role: 'subtotal', keywords: ['amount']},
];

/** "18%: tip 4.41, total 28.91" names a percentage before the total that it would give. */
const TIP_SUGGESTION = /\d\d ?%.*\d.*total|^\W*\d\d ?%\W*total/;

export function classifyLine(line: string): RowRole {
  if (TIP_SUGGESTION.test(line)) {
    return 'informational';
  }
  const entry = ROLES_BY_PRECEDENCE.find(({keywords}) =>
    keywords.every(kind => hasKeyword(line, kind)),
  );
  return entry?.role ?? 'unlabelled';
}
