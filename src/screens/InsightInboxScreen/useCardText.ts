import {useExcerptQuote} from '@hooks/useExcerptQuote';
import {useLastUseText} from '@hooks/useLastUseText';
import {useMoodComparisonText} from '@hooks/useMoodComparisonText';
import {useFormatter} from '@i18n/FormatterProvider';
import type {InboxCard} from '@useCases/insights/inbox';
import {useTranslation} from 'react-i18next';

import {type CardText, mapCardText} from './mappers';

/** Renders the evidence of `card` in the current language. */
export function useCardText(card: InboxCard): CardText {
  const {t} = useTranslation();
  const {formatAmount, formatWholeAmount, formatDate} = useFormatter();
  return mapCardText(card, {
    t,
    formatDate,
    formatWholeAmount,
    formatAmount: amount => formatAmount(amount, card.evidence.currency),
    formatLastUse: useLastUseText(),
    quoteExcerpt: useExcerptQuote(),
    moodText: useMoodComparisonText(),
  });
}
