import type {CsvField, CsvSkipReason} from '@domain/csvImport/types';

/** `pattern` is tested on the cell of `field` after `normalizeCell`. */
export interface CellCondition {
  field: CsvField;
  pattern: RegExp;
}

/** The first marker that matches a row gives the reason for leaving it out. */
export interface RowMarker extends CellCondition {
  reason: CsvSkipReason;
  secondCondition?: CellCondition;
}

export type Direction = 'outflow' | 'inflow';

const OUTFLOW_TYPE =
  /^(debit|dr|d|exp|expenses?|out|gastos?|cargo|debito|ausgang|ausgaben?|soll|s|depenses?)$/;
const INFLOW_TYPE =
  /^(credit|cr|c|inc|income|in|refund|ingresos?|abono|eingang|einnahmen?|haben|h|revenus?|recettes?)$/;
const TRANSFER =
  /^((incoming |outgoing |internal )?transfers?([- ](in|out))?|traspasos?|transferencias?|transferts?|virement interne|umbuchung)$/;
const INCOME =
  /^(income|salary|paycheck|ingresos?|nomina|sueldo|einnahmen?|gehalt|revenus?|salaire)$/;
const BALANCE_CORRECTION: CellCondition = {field: 'category', pattern: /^balance correction$/};

export const STATUS_MARKERS: RowMarker[] = [
  {
    reason: 'pending',
    field: 'status',
    pattern: /^(pending|processing|pendiente|(umsatz )?vorgemerkt|en attente)$/,
  },
  {
    reason: 'cancelled',
    field: 'status',
    pattern: /^(declined|failed|rever[st]ed|cancell?ed|void|rechazad|cancelad|storniert|annule)/,
  },
];

export const COMMON_MARKERS: RowMarker[] = [
  ...STATUS_MARKERS,
  {reason: 'transfer', field: 'type', pattern: TRANSFER},
  {reason: 'transfer', field: 'category', pattern: TRANSFER},
  {
    reason: 'transfer',
    field: 'category',
    pattern: /^(credit card payments?|transfer for cash spending|(to|from) '.*')$/,
  },
  {
    reason: 'transfer',
    field: 'merchant',
    pattern: /^(transfer ?: |internal transfer|(online )?transfer (to|from) (sav|chk|checking))/,
  },
  {
    reason: 'transfer',
    ...BALANCE_CORRECTION,
    secondCondition: {field: 'note', pattern: /^transferred balance|→/},
  },
  {reason: 'adjustment', ...BALANCE_CORRECTION},
  {
    reason: 'adjustment',
    field: 'merchant',
    pattern: /^((starting|opening|closing) balance|(\w+ )?balance adjustment|saldo inicial)$/,
  },
];

/** A hand-made file may list income with the same sign as spending. */
export const DEFAULT_MARKERS: RowMarker[] = [
  ...COMMON_MARKERS,
  {reason: 'income', field: 'category', pattern: INCOME},
  {reason: 'income', field: 'kind', pattern: INCOME},
];

/** Returns the direction that a normalized type cell, or a `DR` or `CR` after an amount, states. */
export function findDirection(normalizedType: string): Direction | null {
  if (OUTFLOW_TYPE.test(normalizedType)) {
    return 'outflow';
  }
  return INFLOW_TYPE.test(normalizedType) ? 'inflow' : null;
}
