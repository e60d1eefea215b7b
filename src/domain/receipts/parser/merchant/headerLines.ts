import {normalizeText} from '@domain/text';

import {matchDates} from '../date/dateFormats';
import type {KeywordKind} from '../keywords/KeywordTable';
import {findKeywords, hasKeyword, removeKeywords} from '../keywords/matchKeywords';
import {findAmounts} from '../total/amounts';

const MAX_HEADER_LINE_COUNT = 12;
const MIN_NAME_LETTER_COUNT = 2;
const MIN_NAME_LETTER_SHARE = 0.5;

const POSTAL_CODE =
  /^(?:[a-z]-)?\d{4,5},? ?[a-z]{3}|[a-z][ ,.]+[a-z]{2}[ ,.]*\d{5}(?!\d)|, ?\d{5}(?!\d)/;
const STREET_NUMBER = /^\d{3,5} ?[a-z]|str\.? ?\d/;
const PHONE_NUMBER = /\(?\d{2,4}[) .-]{1,3}\d{3,4}[ .-]?\d{4}/;
const REGISTRATION_NUMBER =
  /[(<]? ?(?:(?<![^(<])[a-z]{2,3})?\d{5,}(?: ?- ?[a-z]{1,3}| ?[a-z])(?![a-z])/i;
const LEADING_SERIAL_NUMBER = /^#\d+ /;
const WEB_ADDRESS = /www|http|@\w+\.|\.com/;
const ZEROS_IN_WORD = /(?<=[a-z])0+(?![\d-])|(?<![\d#])0+(?=[a-z]{2})/gi;
const EDGE_PUNCTUATION = /^[^a-z\dÀ-ž]+|[^a-z\dÀ-ž).]+$/gi;

export interface HeaderLine {
  /** `details` is an address, or a telephone or registration number. */
  type: 'name' | 'details' | 'other';
  /** The line without a greeting before the name or details after it. */
  name: string;
  /** The whole line, normalised. */
  text: string;
}

export function countLetters(text: string): number {
  return text.replace(/[^a-z]/gi, '').length;
}

/** Returns true for a line such as "Bar & Grill" or "Co. (UK) Ltd", which is only part of a name. */
export function isGeneric(name: string): boolean {
  const remainder = removeKeywords(normalizeText(name), 'legalForm', 'businessType').replace(
    /\(.*\)|\band\b/g,
    '',
  );
  return countLetters(remainder) < MIN_NAME_LETTER_COUNT && !/\d/.test(remainder);
}

function endsWithKeyword(text: string, ...kinds: KeywordKind[]): boolean {
  return kinds
    .flatMap(kind => findKeywords(text, kind))
    .some(({end}) => /^\W*$/.test(text.slice(end)));
}

function findNameEnd(text: string): number {
  const trailingTitle = findKeywords(text, 'boilerplate').find(({start}) =>
    endsWithKeyword(text.slice(0, start), 'legalForm', 'businessType'),
  );
  const contactLabel = findKeywords(text, 'contact').find(({end}) => /\d/.test(text.slice(end)));
  const detailIndexes = [
    trailingTitle?.start ?? -1,
    contactLabel?.start ?? -1,
    text.search(REGISTRATION_NUMBER),
    text.search(PHONE_NUMBER),
  ];
  return Math.min(text.length, ...detailIndexes.filter(index => index >= 0));
}

function extractName(line: string): string {
  const text = line
    .slice(findKeywords(line, 'greeting')[0]?.end ?? 0)
    .replace(LEADING_SERIAL_NUMBER, '');
  const name = text.slice(0, findNameEnd(text)).replace(EDGE_PUNCTUATION, '').replace(/\s+/g, ' ');
  return name.replace(ZEROS_IN_WORD, (zeros, index: number) =>
    (/[a-z]/.test(name.charAt(index - 1)) ? 'o' : 'O').repeat(zeros.length),
  );
}

/** "128 Market Street" is an address; "5th Street Market" is not. */
function isAddress(text: string): boolean {
  if (
    endsWithKeyword(text, 'legalForm') ||
    (endsWithKeyword(text, 'businessType') && !text.includes(','))
  ) {
    return false;
  }
  const hasStreet = hasKeyword(text, 'address') && /[\d,]/.test(text);
  return hasStreet || POSTAL_CODE.test(text) || STREET_NUMBER.test(text);
}

/** "Table 4" and "Guest check" are fields; "The Long Table" is not. */
function isField(text: string): boolean {
  const startsWithLabel = findKeywords(text, 'fieldLabel')[0]?.start === 0;
  const hasOnlyLabels = countLetters(removeKeywords(text, 'fieldLabel', 'date', 'tendered')) === 0;
  return (
    hasOnlyLabels ||
    (startsWithLabel && /\d/.test(text)) ||
    (text.includes(':') && !hasKeyword(text, 'legalForm'))
  );
}

function isName(text: string): boolean {
  const letterCount = countLetters(text);
  return (
    letterCount >= MIN_NAME_LETTER_COUNT &&
    letterCount >= MIN_NAME_LETTER_SHARE * text.replace(/#.*|\W/g, '').length &&
    !isAddress(text) &&
    !isField(text) &&
    !WEB_ADDRESS.test(text) &&
    !hasKeyword(text, 'boilerplate') &&
    matchDates(text).length === 0
  );
}

function hasDetails(text: string): boolean {
  return (
    isAddress(text) ||
    hasKeyword(text, 'contact') ||
    PHONE_NUMBER.test(text) ||
    REGISTRATION_NUMBER.test(text)
  );
}

function classifyHeaderLine(line: string): HeaderLine {
  const name = extractName(line.normalize('NFKC'));
  const text = normalizeText(line);
  const isRemainderOfDetails =
    hasDetails(text) && isGeneric(name) && !hasKeyword(name, 'legalForm');
  if (isName(normalizeText(name)) && !isRemainderOfDetails) {
    return {type: 'name', name, text};
  }
  return {type: hasDetails(text) ? 'details' : 'other', name, text};
}

function isPricedLine(line: string): boolean {
  return (
    countLetters(line) > 3 &&
    findAmounts(normalizeText(line), 2).length > 0 &&
    !isAddress(normalizeText(line))
  );
}

/** Returns the lines above the first price. */
export function readHeaderLines(lines: string[]): HeaderLine[] {
  const topLines = lines.slice(0, MAX_HEADER_LINE_COUNT);
  const priceIndex = topLines.findIndex(isPricedLine);
  return (priceIndex < 0 ? topLines : topLines.slice(0, priceIndex)).map(classifyHeaderLine);
}
