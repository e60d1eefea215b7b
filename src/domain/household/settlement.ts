import {sumAmounts} from '@domain/money/statistics';
import {compareText} from '@domain/text';
import type {DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

interface Contribution {
  senderId: string;
  homeTotal: DecimalString;
}

export interface Transfer<Member> {
  payer: Member;
  payee: Member;
  amount: DecimalString;
}

export interface Settlement<Member> {
  /** The equal share, rounded down. */
  shareAmount: DecimalString;
  /** True when some members have a share of one minor unit more than `shareAmount`. */
  hasRemainder: boolean;
  transfers: Transfer<Member>[];
}

/** The order is the same on every device. */
export function compareSenderIds(first: {senderId: string}, second: {senderId: string}): number {
  return compareText(first.senderId, second.senderId);
}

/**
 * Splits the combined total equally, with at most `members.length - 1` transfers. The remainder
 * goes, one minor unit each, to those who paid most. The order of `members` has no effect.
 */
export function calculateSettlement<Member extends Contribution>(
  members: readonly Member[],
  fractionDigits: number,
): Settlement<Member> {
  const minorUnit = Decimal.pow(10, -fractionDigits);
  const totalUnits = sumAmounts(members.map(member => member.homeTotal)).dividedBy(minorUnit);
  const share = totalUnits.dividedToIntegerBy(members.length).times(minorUnit);
  const remainderUnitCount = totalUnits.modulo(members.length).toNumber();

  const accounts = [...members]
    .sort(
      (first, second) =>
        new Decimal(second.homeTotal).comparedTo(first.homeTotal) ||
        compareSenderIds(first, second),
    )
    .map((member, index) => {
      const memberShare = index < remainderUnitCount ? share.plus(minorUnit) : share;
      return {member, balance: Decimal.sub(member.homeTotal, memberShare)};
    });
  const creditors = accounts.filter(({balance}) => balance.greaterThan(0));
  const debtors = accounts.filter(({balance}) => balance.lessThan(0)).reverse();

  const transfers: Transfer<Member>[] = [];
  for (const debtor of debtors) {
    for (const creditor of creditors) {
      const amount = Decimal.min(debtor.balance.negated(), creditor.balance);
      if (amount.greaterThan(0)) {
        debtor.balance = debtor.balance.plus(amount);
        creditor.balance = creditor.balance.minus(amount);
        transfers.push({payer: debtor.member, payee: creditor.member, amount: amount.toFixed()});
      }
    }
  }
  return {shareAmount: share.toFixed(), hasRemainder: remainderUnitCount > 0, transfers};
}
