import {BUILT_IN_CATEGORIES} from '@data/builtInLabels';
import type {Category, PayWithType} from '@domain/types';

type CategoryStyle = Pick<Category, 'icon' | 'color'>;

/** The patterns match the start of a word of a normalized name. The first match wins. */
const CATEGORY_STYLES: (CategoryStyle & {pattern: RegExp})[] = [
  {icon: 'basketShopping', color: 'green', pattern: /\b(grocer|superm|lebensm)/},
  {icon: 'mugHot', color: 'brown', pattern: /\b(coffee|cafe)/},
  {icon: 'utensils', color: 'orange', pattern: /\b(food|eat|dining|restaur|lunch|comida)/},
  {icon: 'martiniGlass', color: 'magenta', pattern: /\b(bar(s|es)?\b|drink|alcohol|bebida)/},
  {icon: 'gasPump', color: 'blue', pattern: /\b(fuel|petrol|gasolina)/},
  {icon: 'car', color: 'blue', pattern: /\b(cars?\b|auto|taxi|parking|coche)/},
  {icon: 'trainSubway', color: 'blue', pattern: /\b(transp|transit)/},
  {icon: 'plane', color: 'cyan', pattern: /\b(travel|holiday|vacati|vacaci|hotel|viaje)/},
  {icon: 'shirt', color: 'pink', pattern: /\b(cloth|apparel|ropa)/},
  {icon: 'gift', color: 'pink', pattern: /\b(gift|regalo)/},
  {icon: 'scissors', color: 'magenta', pattern: /\b(beauty|hair|personal care|belleza)/},
  {icon: 'dumbbell', color: 'teal', pattern: /\b(gym|sport|fitness|gimnasio|deporte)/},
  {icon: 'pills', color: 'teal', pattern: /\b(health|pharma|farmacia|medic|doctor)/},
  {icon: 'ticket', color: 'magenta', pattern: /\b(entertain|fun\b|movie|cine|leisure)/},
  {icon: 'graduationCap', color: 'indigo', pattern: /\b(educa|school|colegio)/},
  {icon: 'book', color: 'indigo', pattern: /\b(book|libro)/},
  {icon: 'house', color: 'indigo', pattern: /\b(rent|mortgage|home|house|alquiler|hogar|casa)/},
  {icon: 'wifi', color: 'cyan', pattern: /\b(internet|phone|mobile|telefon|communic)/},
  {icon: 'bolt', color: 'amber', pattern: /\b(bill|utilit|electric|factura)/},
  {icon: 'paw', color: 'brown', pattern: /\b(pets?\b|mascota)/},
  {icon: 'babyCarriage', color: 'amber', pattern: /\b(kid|child|baby|nino|bebe)/},
  {icon: 'shieldHalved', color: 'purple', pattern: /\b(insurance|seguro)/},
  {icon: 'landmark', color: 'slate', pattern: /\b(tax|fee|impuesto)/},
];

const PAY_WITH_PATTERNS: {type: PayWithType; pattern: RegExp}[] = [
  {type: 'wallet', pattern: /\b(paypal|venmo|bizum|cash app|apple pay|google pay)\b/},
  {type: 'card', pattern: /card\b|karte\b|\b(visa|amex|credit|debit|tarjeta)/},
  {type: 'cash', pattern: /\b(cash|efectivo|bargeld)\b/},
  {type: 'bank', pattern: /bank|konto|\b(banco|account|cuenta|checking|current|savings)/},
];

/** Returns the icon and color of a new category. Unknown names vary in color, for the charts. */
export function suggestCategoryStyle(normalizedName: string): CategoryStyle {
  const style = CATEGORY_STYLES.find(({pattern}) => pattern.test(normalizedName));
  const colorSource =
    style ?? BUILT_IN_CATEGORIES[normalizedName.length % BUILT_IN_CATEGORIES.length];
  return {icon: style?.icon ?? 'shapes', color: colorSource?.color ?? 'slate'};
}

export function suggestPayWithType(normalizedName: string): PayWithType {
  return PAY_WITH_PATTERNS.find(({pattern}) => pattern.test(normalizedName))?.type ?? 'other';
}
