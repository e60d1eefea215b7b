import {hasKeyword} from '../keywords/matchKeywords';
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

function joinNames(upper: HeaderLine, lower: HeaderLine): string {
  const hasAmpersand = upper.text.endsWith('&') || lower.text.startsWith('&');
  return [upper.name, lower.name].join(hasAmpersand ? ' & ' : ' ');
}

function getFullName(candidate: MerchantCandidate): string {
  const previousLine = candidate.linesAbove.at(-1);
  const [nextLine] = candidate.linesBelow;
  if (previousLine && isWrappedName(previousLine, candidate)) {
    return joinNames(previousLine, candidate);
  }
  if (nextLine && (isWrappedName(candidate, nextLine) || isContinuation(candidate, nextLine))) {
    return joinNames(candidate, nextLine);
  }
  return candidate.name;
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
    ? {value: getFullName(best), confidence: convertToConfidence(best.score, SUFFICIENT_SCORE)}
    : MISSING_FIELD;
}
