import {createIdDeriver} from '@domain/csvImport/importIds';
import fc from 'fast-check';

const merchantsArbitrary = fc.array(fc.constantFrom('Metro', 'Deli', 'Кафе', null));

function deriveIds(merchants) {
  const deriveId = createIdDeriver();
  return merchants.map(merchant => deriveId('2027-01-13', ['2.90', merchant]));
}

it('derives the id that stored rows already have', () => {
  expect(deriveIds(['Metro'])).toEqual(['csv-2027-01-13-17b3233-1']);
});

it('gives each row of a file its own id', () => {
  fc.assert(
    fc.property(merchantsArbitrary, merchants => {
      expect(new Set(deriveIds(merchants)).size).toBe(merchants.length);
    }),
  );
});

it('repeats every id in a file that has further rows', () => {
  fc.assert(
    fc.property(merchantsArbitrary, merchantsArbitrary, (merchants, furtherMerchants) => {
      expect(deriveIds([...furtherMerchants, ...merchants])).toEqual(
        expect.arrayContaining(deriveIds(merchants)),
      );
    }),
  );
});
