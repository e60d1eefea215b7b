import {parseReceipt} from '@domain/receipts/parser/parseReceipt';

export function parseLines(lines: string[], languageTag = 'en-US') {
  return parseReceipt(lines, {languageTag, today: '2024-06-15'});
}
