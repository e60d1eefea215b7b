import type {InsightEvidence} from '@domain/insights/evidence';
import {capitalizeText} from '@domain/text';
import type {DecimalString} from '@domain/types';
import type {useExcerptQuote} from '@hooks/useExcerptQuote';
import type {useLastUseText} from '@hooks/useLastUseText';
import type {useMoodComparisonText} from '@hooks/useMoodComparisonText';
import type {Formatter} from '@i18n/FormatterProvider';
import type {InboxCard} from '@useCases/insights/inbox';
import Decimal from 'decimal.js';
import type {TFunction} from 'i18next';

type EvidenceOf<Kind> = Extract<InsightEvidence, {kind: Kind}>;

export interface CardText {
  title: string;
  body: string;
  /** Replaces `body` above the supporting expenses. */
  explanation?: string;
}

interface TextContext extends Pick<Formatter, 'formatDate' | 'formatWholeAmount'> {
  t: TFunction;
  /** Formats in the currency of the evidence. */
  formatAmount(amount: DecimalString): string;
  formatLastUse: ReturnType<typeof useLastUseText>;
  quoteExcerpt: ReturnType<typeof useExcerptQuote>;
  moodText: ReturnType<typeof useMoodComparisonText>;
}

function getDirection(amount: DecimalString, referenceAmount: DecimalString) {
  return new Decimal(amount).greaterThan(referenceAmount) ? 'higher' : 'lower';
}

function mapMoodSpend(evidence: EvidenceOf<'moodSpend'>, {moodText}: TextContext): CardText {
  const statement = moodText.formatStatement(evidence);
  return {
    title: moodText.formatHeadline(evidence),
    body: evidence.isClear ? `${moodText.formatConfidence(true)}. ${statement}` : statement,
    explanation: `${moodText.formatListTitle(evidence.subject.mood)}: ${moodText.formatExplanation(evidence.subject, evidence.currency)}`,
  };
}

function mapOverspend(
  {date, total, medianTotal, mood}: EvidenceOf<'overspend'>,
  excerpt: string,
  {t, formatAmount, formatDate, moodText, quoteExcerpt}: TextContext,
): CardText {
  const sentences = [
    t('insights.overspendDays.explanation', {
      amount: formatAmount(total),
      typical: formatAmount(medianTotal),
    }),
    mood && t('insights.cards.overspend.mood', {mood: moodText.formatMood(mood)}),
    excerpt && t('insights.cards.overspend.excerpt', {quote: quoteExcerpt(excerpt)}),
  ];
  return {
    title: t('insights.cards.overspend.title', {date: formatDate(date, 'dayMonth')}),
    body: sentences.filter(Boolean).join(' '),
  };
}

function mapEstimate(
  {date, totalToDate, estimatedTotal, currency, isEarly}: EvidenceOf<'estimate'>,
  {t, formatAmount, formatWholeAmount, formatDate}: TextContext,
): CardText {
  const body = t('insights.cards.estimate.body', {amount: formatAmount(totalToDate)});
  return {
    title: t('insights.cards.estimate.title', {
      month: capitalizeText(formatDate(date, 'month')),
      amount: formatWholeAmount(estimatedTotal, currency),
    }),
    body: `${body} ${t(isEarly ? 'insights.estimate.earlyNote' : 'insights.estimate.note')}`,
  };
}

function mapBillTrend(
  {billName, direction, firstAmount, amount, paymentCount}: EvidenceOf<'billTrend'>,
  {t, formatAmount}: TextContext,
): CardText {
  return {
    title: t(`insights.cards.billTrend.${direction}`, {name: billName}),
    body: t('insights.cards.billTrend.body', {
      first: formatAmount(firstAmount),
      amount: formatAmount(amount),
      total: paymentCount,
    }),
  };
}

function mapBillAnomaly(
  {billName, amount, medianAmount}: EvidenceOf<'billAnomaly'>,
  {t, formatAmount}: TextContext,
): CardText {
  return {
    title: t(`insights.cards.billAnomaly.${getDirection(amount, medianAmount)}`, {name: billName}),
    body: t('insights.cards.billAnomaly.body', {
      amount: formatAmount(amount),
      typical: formatAmount(medianAmount),
    }),
  };
}

function mapPriceChange(
  {billName, previousAmount, amount, yearlyDifference}: EvidenceOf<'priceChange'>,
  {t, formatAmount}: TextContext,
): CardText {
  return {
    title: t('insights.cards.priceChange.title', {name: billName}),
    body: t(`insights.cards.priceChange.${getDirection(amount, previousAmount)}`, {
      first: formatAmount(previousAmount),
      amount: formatAmount(amount),
      difference: formatAmount(yearlyDifference),
    }),
  };
}

function mapWaste(
  {billName, lastUsedAt, monthlyAmount}: EvidenceOf<'waste'>,
  {t, formatAmount, formatLastUse}: TextContext,
): CardText {
  return {
    title: t('insights.cards.waste.title', {name: billName}),
    body: t('insights.cards.waste.body', {
      lastUse: formatLastUse(lastUsedAt),
      amount: formatAmount(monthlyAmount),
    }),
  };
}

function mapRenewal(
  {billName, amount, dueDate}: EvidenceOf<'renewal'>,
  {t, formatAmount, formatDate}: TextContext,
): CardText {
  return {
    title: t('insights.cards.renewal.title', {name: billName}),
    body: t('insights.cards.renewal.body', {
      amount: formatAmount(amount),
      date: formatDate(dueDate, 'dayMonth'),
    }),
  };
}

export function mapCardText({evidence, excerpt}: InboxCard, context: TextContext): CardText {
  switch (evidence.kind) {
    case 'moodSpend':
      return mapMoodSpend(evidence, context);
    case 'overspend':
      return mapOverspend(evidence, excerpt, context);
    case 'estimate':
      return mapEstimate(evidence, context);
    case 'billTrend':
      return mapBillTrend(evidence, context);
    case 'billAnomaly':
      return mapBillAnomaly(evidence, context);
    case 'priceChange':
      return mapPriceChange(evidence, context);
    case 'waste':
      return mapWaste(evidence, context);
    case 'renewal':
      return mapRenewal(evidence, context);
  }
}
