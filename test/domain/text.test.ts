import {normalizeText} from '@domain/text';

it.each([
  ['  Corner   Café ', 'corner cafe'],
  ['Кафе', 'кафе'],
  ['ΚΑΦΈΣ', 'καφεσ'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
])('normalizes %p to %p', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
