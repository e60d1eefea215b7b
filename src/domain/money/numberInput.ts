import Decimal from 'decimal.js';

/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar digits, by code point of zero. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
/** Spaces, apostrophes and the Arabic thousands separator never mark decimals. */
const GROUPING_ONLY_CHARACTERS = /[\s'’\u066c]/g;
/** Groups of three digits, or of two before the last as in `1,23,456`, then optional decimals. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(zero => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Returns `input` with ASCII digits, and with `.` and `,` as its only separators. */
export function normalizeNumberInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(GROUPING_ONLY_CHARACTERS, '')
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(/\D/g, toAsciiDigit);
}

/** Parses normalized `text`. The ambiguous `2,480` is 2.48 when `prefersDecimals`, or else 2480. */
export function parseUnsignedNumber(text: string, prefersDecimals: boolean): Decimal | null {
  const grouped = GROUPED_NUMBER.exec(text);
  const ungrouped = UNGROUPED_NUMBER.exec(text);
  if (ungrouped && (!grouped || prefersDecimals)) {
    return new Decimal(`${ungrouped[1] || 0}.${ungrouped[2] || 0}`);
  }
  if (grouped) {
    return new Decimal(`${grouped[1]?.replace(/[.,]/g, '')}.${grouped[3] || 0}`);
  }
  return null;
}
