import type {KeywordKind} from '../keywords/KeywordTable';
import {hasKeyword} from '../keywords/matchKeywords';
import {usesThreeDecimals} from '../localeConventions';
import {
  findAmounts,
  findDamagedAmounts,
  type FractionDigits,
  type MinorUnits,
  removeSpacesInNumbers,
} from './amounts';
import {classifyLine, PAYMENT_ROLES, type RowRole, SUM_ROLES, TOTAL_ROLES} from './rowRoles';

/** With this many two-decimal prices, a total without decimals is a misreading. */
const MIN_DECIMAL_LINE_COUNT = 2;
/** One number, with at most a currency symbol or code beside it. */
const BARE_AMOUNT = /^\W*[a-z]{0,3}\W*\d[\d.,' ]*[a-z]{0,3}\W*$/;
const KEY_ROLES = [...SUM_ROLES, ...PAYMENT_ROLES];

interface ClassifiedLine {
  text: string;
  role: RowRole;
}

export interface AmountRow {
  lineIndex: number;
  role: RowRole;
  /** The amount that the label refers to. */
  amount: MinorUnits;
  allAmounts: MinorUnits[];
  /** The amount was repaired, or taken from a neighbouring line. */
  isUncertain: boolean;
}

function detectFractionDigits(lines: ClassifiedLine[], languageTag: string): FractionDigits {
  const keyLines = lines.filter(({role}) => KEY_ROLES.includes(role));
  const countLines = (subset: ClassifiedLine[], fractionDigits: FractionDigits) =>
    subset.filter(({text}) => findAmounts(text, fractionDigits).length > 0).length;

  if (usesThreeDecimals(languageTag) && countLines(keyLines, 3) > 0) {
    return 3;
  }
  const hasDecimals = countLines(keyLines, 2) > 0 || countLines(lines, 2) >= MIN_DECIMAL_LINE_COUNT;
  return !hasDecimals && countLines(keyLines, 0) > 0 ? 0 : 2;
}

/** Reads a damaged amount, or one that is printed alone below or above its label. */
function guessAmounts(
  lines: ClassifiedLine[],
  lineIndex: number,
  fractionDigits: FractionDigits,
): MinorUnits[] {
  const [text = '', ...neighbors] = [0, 1, -1].map(offset => lines[lineIndex + offset]?.text ?? '');
  const damagedAmounts = fractionDigits === 2 ? findDamagedAmounts(text) : [];
  const neighborAmounts = neighbors
    .filter(neighbor => BARE_AMOUNT.test(neighbor))
    .flatMap(neighbor => findAmounts(neighbor, fractionDigits));
  return [...damagedAmounts, ...neighborAmounts].slice(0, 1);
}

function extractRows(lines: ClassifiedLine[], fractionDigits: FractionDigits): AmountRow[] {
  return lines.flatMap(({text, role}, lineIndex) => {
    const printedAmounts = findAmounts(text, fractionDigits);
    const isUncertain = printedAmounts.length === 0 && KEY_ROLES.includes(role);
    const allAmounts = isUncertain
      ? guessAmounts(lines, lineIndex, fractionDigits)
      : printedAmounts;
    const lastAmount = allAmounts.at(-1);
    if (lastAmount === undefined) {
      return [];
    }
    const amount = SUM_ROLES.includes(role) ? Math.max(...allAmounts) : lastAmount;
    return [{lineIndex, role, amount, allAmounts, isUncertain}];
  });
}

/** Returns the line index at which each section starts. */
function findSections(rows: AmountRow[], lines: string[]) {
  const sums = rows.find(({role}) => SUM_ROLES.includes(role))?.lineIndex ?? 0;
  const settlement =
    rows.find(
      ({role, lineIndex}) => lineIndex >= sums && [...TOTAL_ROLES, ...PAYMENT_ROLES].includes(role),
    )?.lineIndex ?? Infinity;
  const findHeading = (kind: KeywordKind) => {
    const headingIndex = lines.findIndex(
      (line, index) => index > settlement && hasKeyword(line, kind),
    );
    return headingIndex < 0 ? Infinity : headingIndex;
  };
  return {
    sums,
    taxSummary: findHeading('taxSummary'),
    tipSuggestions: findHeading('tipSuggestion'),
  };
}

/** Above the first sum, "gift card" is an item. In the tax summary, "total" is a net amount. */
function applySectionRoles(rows: AmountRow[], lines: string[]): AmountRow[] {
  const sections = findSections(rows, lines);
  return rows.map(row => {
    if (PAYMENT_ROLES.includes(row.role)) {
      return row.lineIndex < sections.sums ? {...row, role: 'unlabelled'} : row;
    }
    if (row.lineIndex >= sections.tipSuggestions && row.role !== 'finalTotal') {
      return {...row, role: 'informational'};
    }
    const isInTaxSummary = row.lineIndex >= sections.taxSummary && row.allAmounts.length > 1;
    return isInTaxSummary ? {...row, role: 'taxSummary'} : row;
  });
}

/** Returns the normalised `lines` that hold an amount, each with its role in the sale. */
export function readAmountRows(lines: string[], languageTag: string) {
  const classifiedLines = lines.map(line => {
    const role = classifyLine(line);
    return {role, text: role === 'unlabelled' ? line : removeSpacesInNumbers(line)};
  });
  const fractionDigits = detectFractionDigits(classifiedLines, languageTag);
  return {
    fractionDigits,
    rows: applySectionRoles(extractRows(classifiedLines, fractionDigits), lines),
  };
}
