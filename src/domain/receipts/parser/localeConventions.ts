export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'GU', 'VI'];
const YEAR_FIRST_REGIONS = ['CN', 'HU', 'JP', 'KR', 'LT', 'SE', 'TW'];
const THREE_DECIMAL_REGIONS = ['BH', 'JO', 'KW', 'LY', 'OM', 'TN'];

function isInRegion(languageTag: string, regions: string[]): boolean {
  const region = /^[a-z]+(?:-[a-z]{4})?-([a-z]{2})\b/i.exec(languageTag)?.[1] ?? '';
  return regions.includes(region.toUpperCase());
}

export function getLocaleDateOrder(languageTag: string): DateOrder {
  if (isInRegion(languageTag, MONTH_FIRST_REGIONS)) {
    return 'monthFirst';
  }
  return isInRegion(languageTag, YEAR_FIRST_REGIONS) ? 'yearFirst' : 'dayFirst';
}

/** Returns true where `1.250` is one and a quarter, not one thousand two hundred and fifty. */
export function usesThreeDecimals(languageTag: string): boolean {
  return isInRegion(languageTag, THREE_DECIMAL_REGIONS);
}
