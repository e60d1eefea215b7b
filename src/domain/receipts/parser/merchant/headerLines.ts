import {normalizeText} from '@domain/text';

import {matchDates} from '../date/dateFormats';
import {findKeywords, hasKeyword} from '../keywords/matchKeywords';
import {findAmounts} from '../total/amounts';

const MAX_HEADER_LINE_COUNT = 12;
const MIN_NAME_LETTER_COUNT = 2;
const MIN_NAME_LETTER_SHARE = 0.5;

const POSTAL_CODE =
  /^(?:[a-z]-)?\d{4,5},? ?[a-z]{3}|[a-z][ ,.]+[a-z]{2}[ ,.]*\d{5}(?!\d)|, ?\d{5}(?!\d)/;
const STREET_NUMBER = /^\d{3,5} ?[a-z]|str\.? ?\d/;
const PHONE_NUMBER = /\(?\d{2,4}[) .-]{1,3}\d{3,4}[ .-]?\d{4}/;
const REGISTRATION_NUMBER = /[(<]? ?(?:\b[a-z]{2})?\d{5,} ?-? ?[a-z](?![a-z])/i;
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

function findNameEnd(text: string): number {
  const legalForm = findKeywords(text, 'legalForm').at(-1);
  const detailIndexes = [
    findKeywords(text, 'contact').find(({start}) => start >= (legalForm?.end ?? 0))?.start ?? -1,
    text.search(REGISTRATION_NUMBER),
    text.search(PHONE_NUMBER),
  ];
  return Math.min(text.length, ...detailIndexes.filter(index => index >= 0));
}

function extractName(line: string): string {
  const text = line.slice(findKeywords(line, 'greeting')[0]?.end ?? 0);
  const name = text.slice(0, findNameEnd(text)).replace(EDGE_PUNCTUATION, '').replace(/\s+/g, ' ');
  return name.replace(ZEROS_IN_WORD, (zeros, index: number) =>
    (/[a-z]/.test(name.charAt(index - 1)) ? 'o' : 'O').repeat(zeros.length),
  );
}

function isAddress(text: string): boolean {
  const hasStreet = hasKeyword(text, 'address') && /[\d,]/.test(text);
  return hasStreet || POSTAL_CODE.test(text) || STREET_NUMBER.test(text);
}

function isName(name: string): boolean {
  const letterCount = countLetters(name);
  return (
    letterCount >= MIN_NAME_LETTER_COUNT &&
    letterCount >= MIN_NAME_LETTER_SHARE * name.replace(/#.*|\W/g, '').length &&
    !name.includes(':') &&
    !isAddress(name) &&
    !hasKeyword(name, 'boilerplate', 'date') &&
    matchDates(name).length === 0
  );
}

function classifyHeaderLine(line: string): HeaderLine {
  const name = extractName(line.normalize('NFKC'));
  const text = normalizeText(line);
  if (hasKeyword(name, 'legalForm') || isName(normalizeText(name))) {
    return {type: 'name', name, text};
  }
  const hasDetails =
    isAddress(text) ||
    hasKeyword(text, 'contact') ||
    PHONE_NUMBER.test(text) ||
    REGISTRATION_NUMBER.test(text);
  return {type: hasDetails ? 'details' : 'other', name, text};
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
