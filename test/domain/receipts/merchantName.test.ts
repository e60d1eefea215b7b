import {resolveMerchantName} from '@domain/receipts/merchantName';

it.each([
  ['CORNER CAFE', 'Corner Café'],
  ['GREENMARKET', 'Green Market'],
  ["LUIGI'S DELI", 'Luigis deli'],
  ['N00DLE BAR', 'Noodle Bar'],
  ['GREEN MARKET LTD', 'Green Market'],
  ['GREEN MARKET #0412', 'Green Market'],
  ['КАФЕ', 'Кафе'],
])('resolves %s to the known merchant %s', (printedName, knownName) => {
  expect(resolveMerchantName(printedName, ['Metro', knownName])).toEqual({
    name: knownName,
    match: 'exact',
  });
});

it('reports the longest known name that starts the printed name as a prefix', () => {
  expect(resolveMerchantName('GREEN MARKET EXPRESS', ['Green', 'Green Market'])).toEqual({
    name: 'Green Market',
    match: 'prefix',
  });
});

it.each([
  ['METROPOLE', 'Metro'],
  ['CORNER MARKET', 'Market'],
  ['LTD', '☕'],
])('does not resolve %s to the known merchant %s', (printedName, knownName) => {
  expect(resolveMerchantName(printedName, [knownName]).match).toBe('none');
});

it.each([
  ['GREEN MARKET', 'Green Market'],
  ["LUIGI'S DRIVE-IN", "Luigi's Drive-In"],
  ['BKT PHARMACY', 'BKT Pharmacy'],
  ['A&B FOODS', 'A&B Foods'],
  ['eBooks Direct', 'eBooks Direct'],
])('spells the unknown merchant %s as %s', (printedName, expectedName) => {
  expect(resolveMerchantName(printedName, []).name).toBe(expectedName);
});
