import {getCategoryColor} from '@constants/colors';
import {toCalendarDate, toTimeOfDay} from '@domain/dates/calendarDate';
import type {HouseholdMember} from '@domain/household/comparison';
import type {Transfer} from '@domain/household/settlement';
import type {Formatter} from '@i18n/FormatterProvider';
import type {TFunction} from 'i18next';

const MEMBER_COLOR_KEYS = ['green', 'indigo', 'orange', 'cyan', 'pink', 'amber'];

/** The dark-theme variant in both themes, because it also appears on the navy card. */
export function getMemberColor({index}: HouseholdMember): string {
  return getCategoryColor(MEMBER_COLOR_KEYS[index] ?? 'slate', true);
}

export function describeTransfer({payer, payee}: Transfer<HouseholdMember>, t: TFunction): string {
  const names = {payer: payer.senderName, payee: payee.senderName};
  if (payer.isOwn) {
    return t('household.settlement.youPay', names);
  }
  return t(
    payee.isOwn ? 'household.settlement.youReceive' : 'household.settlement.othersPay',
    names,
  );
}

export function describeCreationTime(
  member: HouseholdMember,
  formatter: Formatter,
  t: TFunction,
): string {
  const instant = new Date(member.createdAt);
  return t('household.received.createdAt', {
    date: formatter.formatRecentDate(toCalendarDate(instant)),
    time: formatter.formatTime(toTimeOfDay(instant)),
  });
}
