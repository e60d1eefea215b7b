import type {CurrencyRate} from '@domain/money/currencyRate';

interface RateSection {
  title: string;
  rates: CurrencyRate[];
}

function isPinned({isInUse, isManual, rate}: CurrencyRate): boolean {
  return isInUse || isManual || rate === null;
}

/** The used, manual and removed rates come first. The rest are grouped by the initial of the code. */
export function buildRateSections(rates: CurrencyRate[], pinnedTitle: string): RateSection[] {
  const otherRates = rates.filter(rate => !isPinned(rate));
  const initials = [...new Set(otherRates.map(({currency}) => currency.charAt(0)))];
  return [
    {title: pinnedTitle, rates: rates.filter(isPinned)},
    ...initials.map(initial => ({
      title: initial,
      rates: otherRates.filter(({currency}) => currency.startsWith(initial)),
    })),
  ].filter(section => section.rates.length > 0);
}
