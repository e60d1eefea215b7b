/** An amount as an integer count of the smallest printed unit: 2450 for 24.50. */
export type MinorUnits = number;

export type FractionDigits = 0 | 2 | 3;

const PERCENTAGE = /\d+(?:[.,]\d+)? ?%/g;
const NUMERIC_DATE = /(?<![\d.,])(?:\d{4}|\d{1,2})([./-])\d{1,2}\1\d{2,4}/g;
const LETTER_O_BESIDE_DECIMAL_MARK = /(?<=\d[.,]\d?)o|o(?=[.,]\d\d)|(?<=\d[.,]o)o/g;

const INTEGER_PART = "(?:\\d{1,3}(?:[.,']\\d{3}){1,2}|\\d{1,2},\\d\\d,\\d{3}|\\d{1,8})";
const AMOUNT_PATTERNS: Record<FractionDigits, RegExp> = {
  0: new RegExp(`(?<!\\d[.,:-]?)${INTEGER_PART}(?![.,:-]?\\d)`, 'g'),
  2: new RegExp(`(?<!\\d[.,]?)${INTEGER_PART}?[.,]\\d{2}(?![.,]?\\d)`, 'g'),
  3: new RegExp(`(?<!\\d[.,]?)${INTEGER_PART}[.,]\\d{3}(?![.,]?\\d)`, 'g'),
};

/** Spaces that are part of a number. On an item row they could separate quantity from price. */
const SPACED_DECIMAL_MARK = /(?<![.,]\d*)(\d+) ?([.,]) ?(\d) ?(\d)(?![.,]?\d)/g;
const SPACED_THOUSANDS = /(?<=(?<![\d.,])\d{1,3}) (?=\d{3}(?![.\d]))/g;

/** Readings of a two-decimal amount at the end of a line whose decimal part is damaged. */
const DECIMAL_REPAIRS = {
  misreadMark: {pattern: /(\d)(?:[-:;·' ]|[.,]{2})(\d\d)\D{0,4}$/, replacement: '$1.$2'},
  missingDigit: {pattern: /(?<=\d[.,]\d)\D{0,4}$/, replacement: '0'},
  extraDigit: {pattern: /(\d[.,]\d\d)\d\D{0,4}$/, replacement: '$1'},
  wholeAmount: {pattern: /((?:[$€£]|rm) ?\d{1,3})$/, replacement: '$1.00'},
  missingMark: {pattern: /(?<![\d.,])(\d{1,3})(\d\d)\D{0,4}$/, replacement: '$1.$2'},
};

function removeNonAmounts(line: string): string {
  return line.replace(PERCENTAGE, '%').replace(NUMERIC_DATE, ' ');
}

/** Returns the amounts in a normalised `line`, without their signs. */
export function findAmounts(line: string, fractionDigits: FractionDigits): MinorUnits[] {
  const text = removeNonAmounts(line).replace(LETTER_O_BESIDE_DECIMAL_MARK, '0');
  return (text.match(AMOUNT_PATTERNS[fractionDigits]) ?? []).map(amount =>
    Number(amount.replace(/\D/g, '')),
  );
}

/** Turns `1 234,50` into `1234,50` and `6. 00` into `6.00`. */
export function removeSpacesInNumbers(line: string): string {
  return line.replace(SPACED_DECIMAL_MARK, '$1$2$3$4').replace(SPACED_THOUSANDS, '');
}

/** Guesses the two-decimal amount in a `line` where `findAmounts` finds none. */
export function findDamagedAmounts(line: string): MinorUnits[] {
  const text = removeNonAmounts(line);
  const repair = Object.values(DECIMAL_REPAIRS).find(({pattern}) => pattern.test(text));
  return repair ? findAmounts(text.replace(repair.pattern, repair.replacement), 2) : [];
}
