import {isHigherAverage, type MoodAverage} from '@domain/insights/moodAverages';
import {capitalizeText} from '@domain/text';
import type {CurrencyCode, DecimalString, Mood} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import Decimal from 'decimal.js';
import {useTranslation} from 'react-i18next';

/** Rounding a smaller average to whole units would distort it by more than 5%. */
const MIN_ROUNDED_AVERAGE = 10;

type AverageFigures = Pick<MoodAverage, 'mood' | 'total' | 'average' | 'dayCount'>;

interface ComparisonFigures {
  isClear: boolean;
  subject: AverageFigures;
  baseline: AverageFigures;
  /** Defaults to the home currency. */
  currency?: CurrencyCode;
}

/** The wording of a mood comparison, shared by Insights, Connections and the inbox. */
export function useMoodComparisonText() {
  const {t} = useTranslation();
  const {formatAmount, formatWholeAmount} = useFormatter();

  /** Returns the name of `mood` for use inside a sentence. */
  function formatMood(mood: Mood): string {
    return t(`moods.names.${mood}`).toLowerCase();
  }

  function formatAverage(average: DecimalString, currency?: CurrencyCode): string {
    return new Decimal(average).lessThan(MIN_ROUNDED_AVERAGE)
      ? formatAmount(average, currency)
      : formatWholeAmount(average, currency);
  }

  return {
    formatMood,
    formatAverage,

    formatConfidence: (isClear: boolean): string =>
      t(isClear ? 'insights.connections.clear' : 'insights.connections.early'),

    formatHeadline({isClear, subject, baseline}: ComparisonFigures): string {
      if (!isClear) {
        return t('insights.connections.headline.early');
      }
      const direction = isHigherAverage(subject, baseline) ? 'higher' : 'lower';
      return capitalizeText(
        t(`insights.connections.headline.${direction}`, {mood: formatMood(subject.mood)}),
      );
    },

    formatStatement: ({subject, baseline, currency}: ComparisonFigures): string =>
      t('insights.connections.statement', {
        mood: formatMood(subject.mood),
        amount: formatAverage(subject.average, currency),
        baselineMood: formatMood(baseline.mood),
        baselineAmount: formatAverage(baseline.average, currency),
      }),

    formatListTitle: (mood: Mood): string =>
      capitalizeText(t('insights.connections.moodDays', {mood: formatMood(mood)})),

    formatExplanation: (
      {total, average, dayCount}: AverageFigures,
      currency?: CurrencyCode,
    ): string =>
      t('insights.connections.averageExplanation', {
        total: formatAmount(total, currency),
        days: t('insights.dayCount', {count: dayCount}),
        average: formatAmount(average, currency),
      }),
  };
}
