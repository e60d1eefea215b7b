import type {CsvField, DateOrder, DecimalSeparator, SpendingSign} from '@domain/csvImport/types';

import type {RowMarker} from './rowMarkers';

/** What a known header settles that the general rules cannot. */
export interface CsvFormat {
  name: string;
  /** The header keys that identify the format. All are required, in any order. */
  signature: string[];
  /** Replaces the general synonyms of these fields. An empty list unmaps the field. */
  synonyms?: Partial<Record<CsvField, string[]>>;
  /** Replaces DEFAULT_MARKERS. */
  rowMarkers?: RowMarker[];
  /** Applies when no date in the file proves an order. */
  dateOrder?: DateOrder;
  /** Settles values such as `1.450` when no amount in the file proves a separator. */
  decimalSeparator?: DecimalSeparator;
  spendingSign?: SpendingSign;
  /** The number of cells that each row has beyond the header. */
  extraCellCount?: number;
  /** Midnight is a real time, even when every row has it. */
  hasExactTimes?: boolean;
  /** An uncategorized row whose merchant is one of the file's accounts is a transfer. */
  hasAccountsAsPayees?: boolean;
  isMoodDiary?: boolean;
  /** Text is read exactly as written. */
  isAppExport?: boolean;
}
