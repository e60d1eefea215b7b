import {toCalendarDate} from '@domain/dates/calendarDate';
import {type ParsedReceipt, parseReceipt} from '@domain/receipts/parser/parseReceipt';

import {createNodeTextRecognizer} from './nodeTextRecognizer';

export interface ScanResult extends ParsedReceipt {
  file: string;
  /** Covers decoding, loading the models, recognition and parsing. */
  durationMs: number;
}

/** A file that cannot be read gives null fields, a message on stderr and exit code 1. */
export async function scanReceiptFile(file: string, languageTag: string): Promise<ScanResult> {
  const startTime = performance.now();
  let lines: string[] = [];
  try {
    ({lines} = await createNodeTextRecognizer().recognize(file));
  } catch (error) {
    console.error(`${file}: ${String(error)}`);
    process.exitCode = 1;
  }
  const receipt = parseReceipt(lines, {languageTag, today: toCalendarDate(new Date())});
  return {file, ...receipt, durationMs: Math.round(performance.now() - startTime)};
}
