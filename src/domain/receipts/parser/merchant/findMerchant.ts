import {findKeywords, hasKeyword} from '../keywords/matchKeywords';
import {
  convertToConfidence,
  MISSING_FIELD,
  type ParsedField,
  rankCandidates,
  type ScoringRules,
} from '../scoring';
import {countLetters, type HeaderLine, isGeneric, readHeaderLines} from './headerLines';

const SUFFICIENT_SCORE = 3.5;
const MAX_FRAGMENT_LETTER_COUNT = 3;
const MAX_CONTINUATION_WORD_COUNT = 2;
const UNOPENED_PARENTHESIS = /^[^(\d]*\)/;
const LOWER_CASE_PHRASE = / [a-z]+ [a-z]+$/;

interface MerchantCandidate extends HeaderLine {
  linesAbove: HeaderLine[];
  linesBelow: HeaderLine[];
}

function isFragment({name}: HeaderLine): boolean {
  return countLetters(name) <= MAX_FRAGMENT_LETTER_COUNT;
}

function includesDetails(lines: HeaderLine[]): boolean {
  return lines.some(({type}) => type === 'details');
}

/** A name below the merchant's details and the document's title is usually the customer's. */
function isBelowLetterhead({linesAbove}: MerchantCandidate): boolean {
  return linesAbove.some(
    ({text}, index) =>
      hasKeyword(text, 'boilerplate') && includesDetails(linesAbove.slice(0, index)),
  );
}

const MERCHANT_RULES: ScoringRules<MerchantCandidate> = {
  legalForm: {weight: 6, appliesTo: ({name}) => hasKeyword(name, 'legalForm')},
  businessType: {weight: 1.5, appliesTo: ({text}) => hasKeyword(text, 'businessType', 'legalForm')},
  afterGreeting: {weight: 1.5, appliesTo: ({text}) => hasKeyword(text, 'greeting')},
  firstName: {
    weight: 1.5,
    appliesTo: ({linesAbove}) => linesAbove.every(line => line.type !== 'name' || isFragment(line)),
  },
  aboveAllDetails: {weight: 2, appliesTo: ({linesAbove}) => !includesDetails(linesAbove)},
  justAboveDetails: {
    weight: 1,
    appliesTo: ({linesBelow}) => includesDetails(linesBelow.slice(0, 2)),
  },
  customerName: {weight: -4, appliesTo: isBelowLetterhead},
  // Logos and handwritten notes are read as a few letters or in lower case.
  fragment: {weight: -1.5, appliesTo: isFragment},
  lowerCase: {weight: -2, appliesTo: ({name}) => name === name.toLowerCase()},
  slogan: {weight: -1.5, appliesTo: ({name}) => LOWER_CASE_PHRASE.test(name)},
};

function isWrappedName(upper: HeaderLine, lower: HeaderLine): boolean {
  if (upper.type !== 'name' || lower.type !== 'name') {
    return false;
  }
  return (
    findKeywords(lower.name, 'legalForm')[0]?.start === 0 ||
    UNOPENED_PARENTHESIS.test(lower.text) ||
    isGeneric(upper.name) ||
    isGeneric(lower.name) ||
    upper.text.endsWith('&') ||
    lower.text.startsWith('&')
  );
}

/** A short second line in capitals continues a name in capitals that has no legal form yet. */
function isContinuation(upper: HeaderLine, lower: HeaderLine): boolean {
  const fullName = `${upper.name} ${lower.name}`;
  return (
    lower.type === 'name' &&
    !isFragment(lower) &&
    fullName === fullName.toUpperCase() &&
    !/[\d,]/.test(lower.text) &&
    lower.name.split(' ').length <= MAX_CONTINUATION_WORD_COUNT &&
    !hasKeyword(upper.name, 'legalForm')
  );
}

function joinLines(upper: HeaderLine, lower: HeaderLine): HeaderLine {
  const separator = upper.text.endsWith('&') || lower.text.startsWith('&') ? ' & ' : ' ';
  return {
    type: 'name',
    name: upper.name + separator + lower.name,
    text: `${upper.text} ${lower.text}`,
  };
}

/** Extends `line` upwards and then downwards while the name is wrapped. */
function getFullName(line: HeaderLine, linesAbove: HeaderLine[], linesBelow: HeaderLine[]): string {
  const previousLine = linesAbove.at(-1);
  const [nextLine, ...laterLines] = linesBelow;
  if (previousLine && isWrappedName(previousLine, line)) {
    return getFullName(joinLines(previousLine, line), linesAbove.slice(0, -1), linesBelow);
  }
  if (nextLine && isWrappedName(line, nextLine)) {
    return getFullName(joinLines(line, nextLine), [], laterLines);
  }
  return (nextLine && isContinuation(line, nextLine) ? joinLines(line, nextLine) : line).name;
}

/** Returns the name in the receipt's header, in its printed case. */
export function findMerchant(lines: string[]): ParsedField<string> {
  const headerLines = readHeaderLines(lines);
  const candidates = headerLines
    .map((line, index) => ({
      ...line,
      linesAbove: headerLines.slice(0, index),
      linesBelow: headerLines.slice(index + 1),
    }))
    .filter(({type}) => type === 'name');
  const [best] = rankCandidates(candidates, MERCHANT_RULES);
  return best
    ? {
        value: getFullName(best, best.linesAbove, best.linesBelow),
        confidence: convertToConfidence(best.score, SUFFICIENT_SCORE),
      }
    : MISSING_FIELD;
}
