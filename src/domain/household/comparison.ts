import {getFractionDigits} from '@data/currencies';
import {convertToHomeCurrency, type RateTable} from '@domain/money/conversion';
import {sumAmounts} from '@domain/money/statistics';
import {normalizeText} from '@domain/text';
import type {CurrencyCode, DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

import {calculateSettlement, compareSenderIds, type Settlement} from './settlement';
import {type HouseholdSummary, sumLines, type SummaryLine} from './summary';

export interface HouseholdMember extends HouseholdSummary {
  isOwn: boolean;
  /** 0 for the user. The other members count from 1. */
  index: number;
  /** The sum of `lines` in the user's home currency. Null while a rate is missing. */
  homeTotal: DecimalString | null;
}

export type ConvertedMember = HouseholdMember & {homeTotal: DecimalString};

export interface MemberAmount {
  member: HouseholdMember;
  amount: DecimalString;
}

/** The matching lines of all members, in the user's home currency. */
export interface ComparisonRow {
  key: string;
  /** The first matching line. It supplies the name and the icon. */
  line: SummaryLine;
  total: DecimalString;
  memberAmounts: MemberAmount[];
}

export interface HouseholdComparison {
  members: HouseholdMember[];
  /** Omits the members whose `homeTotal` is null. */
  combinedTotal: DecimalString;
  /** Largest first. */
  rows: ComparisonRow[];
  /** Null without the user's own summary, and while any rate is missing. */
  settlement: Settlement<HouseholdMember> | null;
  missingRateCurrencies: CurrencyCode[];
}

interface ComparisonInput {
  ownSummary: HouseholdSummary | null;
  receivedSummaries: readonly HouseholdSummary[];
  homeCurrency: CurrencyCode;
  localRates: RateTable;
}

type ConvertAmount = (amount: DecimalString, currency: CurrencyCode) => DecimalString | null;

export function isConverted(member: HouseholdMember): member is ConvertedMember {
  return member.homeTotal !== null;
}

/** The rates in `summaries` take precedence, in sender order, so every phone uses the same ones. */
function mergeRates(summaries: readonly HouseholdSummary[], localRates: RateTable): RateTable {
  const rates = {...localRates};
  for (const {currency, usdRate} of [...summaries].sort(compareSenderIds)) {
    rates[currency] = usdRate ?? rates[currency];
  }
  return rates;
}

/** Rounds the running total instead of each line, so that the lines add up to `homeTotal`. */
function convertLines(member: ConvertedMember, convertAmount: ConvertAmount): SummaryLine[] {
  let runningTotal = new Decimal(0);
  let previousHomeTotal = '0';
  return member.lines.map(line => {
    runningTotal = runningTotal.plus(line.amount);
    const homeTotal = convertAmount(runningTotal.toFixed(), member.currency) ?? '0';
    const amount = Decimal.sub(homeTotal, previousHomeTotal).toFixed();
    previousHomeTotal = homeTotal;
    return {...line, amount};
  });
}

function buildMatchKey({type, builtInId, name}: SummaryLine): string {
  return builtInId ? `builtIn:${builtInId}` : `${type}:${normalizeText(name)}`;
}

function buildRows(
  members: readonly ConvertedMember[],
  convertAmount: ConvertAmount,
): ComparisonRow[] {
  const rowsByKey = new Map<string, ComparisonRow>();
  for (const member of members) {
    for (const line of convertLines(member, convertAmount)) {
      const key = buildMatchKey(line);
      const row = rowsByKey.get(key) ?? {key, line, total: '0', memberAmounts: []};
      // One member can have two bills with the same name.
      const memberAmount = row.memberAmounts.find(entry => entry.member === member);
      if (memberAmount) {
        memberAmount.amount = sumLines([memberAmount, line]);
      } else {
        row.memberAmounts.push({member, amount: line.amount});
      }
      row.total = sumLines(row.memberAmounts);
      rowsByKey.set(key, row);
    }
  }
  return [...rowsByKey.values()].sort((first, second) =>
    new Decimal(second.total).comparedTo(first.total),
  );
}

export function compareSummaries({
  ownSummary,
  receivedSummaries,
  homeCurrency,
  localRates,
}: ComparisonInput): HouseholdComparison {
  const summaries = ownSummary ? [ownSummary, ...receivedSummaries] : receivedSummaries;
  const rates = mergeRates(summaries, localRates);
  const fractionDigits = getFractionDigits(homeCurrency);

  function convertAmount(amount: DecimalString, currency: CurrencyCode): DecimalString | null {
    const {homeAmount} = convertToHomeCurrency({amount, currency}, homeCurrency, rates);
    return homeAmount && new Decimal(homeAmount).toDecimalPlaces(fractionDigits).toFixed();
  }

  const members = summaries.map((summary, index) => ({
    ...summary,
    isOwn: summary === ownSummary,
    index: ownSummary ? index : index + 1,
    homeTotal: convertAmount(sumLines(summary.lines), summary.currency),
  }));
  const convertedMembers = members.filter(isConverted);
  const missingRateCurrencies = members
    .filter(member => !isConverted(member))
    .flatMap(member => [member.currency, homeCurrency])
    .filter(currency => !rates[currency]);
  const canSettle = ownSummary !== null && missingRateCurrencies.length === 0;

  return {
    members,
    combinedTotal: sumAmounts(convertedMembers.map(member => member.homeTotal)).toFixed(),
    rows: buildRows(convertedMembers, convertAmount),
    settlement: canSettle ? calculateSettlement(convertedMembers, fractionDigits) : null,
    missingRateCurrencies: [...new Set(missingRateCurrencies)],
  };
}
