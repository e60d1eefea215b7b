import {useTranslation} from 'react-i18next';

const MAX_QUOTE_LENGTH = 80;
const TRAILING_PARTIAL_WORD = /[\s.,;:]+\S*$/;

/** Returns the function that shortens a journal excerpt at a word and adds quotation marks. */
export function useExcerptQuote() {
  const {t} = useTranslation();
  return function quoteExcerpt(excerpt: string): string {
    const codePoints = [...excerpt];
    const text =
      codePoints.length > MAX_QUOTE_LENGTH
        ? `${codePoints.slice(0, MAX_QUOTE_LENGTH).join('').replace(TRAILING_PARTIAL_WORD, '')}…`
        : excerpt;
    return t('insights.quote', {text});
  };
}
