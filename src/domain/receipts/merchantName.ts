import {capitalizeText} from '@domain/text';

import {removeKeywords} from './parser/keywords/matchKeywords';
import {splitWords} from './words';

const STORE_NUMBER = /#\s*\d+|\s\d{3,}\s*$/g;
/** Each character that recognition confuses with a letter, and that letter. */
const CONFUSED_LETTERS: Record<string, string> = {0: 'o', 1: 'i', l: 'i', 5: 's'};
const NAME_PART = /[^\s-]+/g;
const INITIALS = /^[B-DF-HJ-NP-TV-XZ\d]+$|[&.]\S/;

export interface MerchantName {
  name: string;
  /** `prefix` means that the receipt prints further words after the known name. */
  match: 'exact' | 'prefix' | 'none';
}

/** Omits the spaces, which recognition often drops. */
function buildMatchKey(words: readonly string[]): string {
  return words.join('').replace(/[01l5]/g, character => CONFUSED_LETTERS[character] ?? character);
}

/** `CVS PHARMACY` becomes `CVS Pharmacy`. A name in mixed case is unchanged. */
function convertToTitleCase(name: string): string {
  if (name !== name.toUpperCase()) {
    return name;
  }
  return name.replace(NAME_PART, part =>
    INITIALS.test(part) ? part : capitalizeText(part.toLowerCase()),
  );
}

/** Returns the user's own spelling of `printedName`. Earlier `knownNames` take precedence. */
export function resolveMerchantName(
  printedName: string,
  knownNames: readonly string[],
): MerchantName {
  const knownKeys = knownNames.map(name => buildMatchKey(splitWords(name)));
  const findKnownName = (words: readonly string[]) =>
    words.length > 0 ? knownNames[knownKeys.indexOf(buildMatchKey(words))] : undefined;

  const printedWords = splitWords(printedName);
  const tradeName = removeKeywords(printedName, 'legalForm').replace(STORE_NUMBER, ' ');
  const exactName = findKnownName(printedWords) ?? findKnownName(splitWords(tradeName));
  if (exactName) {
    return {name: exactName, match: 'exact'};
  }
  for (let wordCount = printedWords.length - 1; wordCount > 0; wordCount--) {
    const prefixName = findKnownName(printedWords.slice(0, wordCount));
    if (prefixName) {
      return {name: prefixName, match: 'prefix'};
    }
  }
  return {name: convertToTitleCase(printedName), match: 'none'};
}
