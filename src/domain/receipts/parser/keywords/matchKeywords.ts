import type {KeywordKind} from './KeywordTable';
import {listKeywords} from './keywordTables';

/** A keyword of this length is distinctive enough to match loosely. */
const MIN_LOOSE_LENGTH = 5;
const WORD_START = '(?<![a-z])';
const ABBREVIATION_START = '(?<![a-z.])';
const WORD_END = '(?![a-z])';

/** For each letter, what recognition returns for it. */
const DIGIT_CONFUSIONS: Record<string, string> = {i: '[il1]', l: '[l1]', o: '[o0]', s: '[s5]'};
const GLYPH_CONFUSIONS: Record<string, string> = {
  b: '[b8r]',
  g: '[gqy]',
  i: '[il1!]',
  l: '[li1!|]',
  m: '(?:[mnh]|rn)',
  n: '(?:[nm]|ri)',
  o: '[o0ac]',
  q: '[qo0]',
  s: '[s5]',
  t: '[tli1]',
  u: '[uv]',
  v: '[vuy]',
};
const PUNCTUATION_PATTERNS: Record<string, string> = {' ': '[ .,:-]{0,3}', '.': '(?:\\. ?|$)'};

function expandCharacters(keyword: string, confusions: Record<string, string>): string[] {
  return [...keyword].map(
    character => PUNCTUATION_PATTERNS[character] ?? confusions[character] ?? character,
  );
}

/**
 * A short keyword matches as a whole word. A long one also matches inside a word, because
 * recognition drops spaces, and at the start of a word with confused or spaced-out letters.
 */
function buildKeywordPattern(keyword: string): string {
  const strictPattern = expandCharacters(keyword, DIGIT_CONFUSIONS).join('');
  if (keyword.replace(/[^a-z]/g, '').length < MIN_LOOSE_LENGTH) {
    return (keyword.includes('.') ? ABBREVIATION_START : WORD_START) + strictPattern + WORD_END;
  }
  return `${strictPattern}|${WORD_START}${expandCharacters(keyword, GLYPH_CONFUSIONS).join(' ?')}`;
}

const patternCache = new Map<KeywordKind, RegExp>();

function getKeywordPattern(kind: KeywordKind): RegExp {
  let pattern = patternCache.get(kind);
  if (pattern === undefined) {
    const longestFirst = listKeywords(kind).sort((first, second) => second.length - first.length);
    pattern = new RegExp(longestFirst.map(buildKeywordPattern).join('|'), 'gi');
    patternCache.set(kind, pattern);
  }
  return pattern;
}

/** Ignores case. Accented letters match only after `normalizeText`. */
export function hasKeyword(text: string, ...kinds: KeywordKind[]): boolean {
  return kinds.some(kind => text.search(getKeywordPattern(kind)) >= 0);
}

/** Returns the index range of each keyword of `kind` in `text`. */
export function findKeywords(text: string, kind: KeywordKind): {start: number; end: number}[] {
  return [...text.matchAll(getKeywordPattern(kind))].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function removeKeywords(text: string, ...kinds: KeywordKind[]): string {
  return kinds.reduce((remainder, kind) => remainder.replace(getKeywordPattern(kind), ' '), text);
}
