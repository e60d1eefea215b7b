import {calculateSettlement} from '@domain/household/settlement';
import {sumLines} from '@domain/household/summary';
import Decimal from 'decimal.js';
import fc from 'fast-check';

function buildMembers(homeTotals) {
  return homeTotals.map((homeTotal, index) => ({senderId: 'abcdefgh'[index], homeTotal}));
}

function listTransfers(homeTotals, fractionDigits = 2) {
  const {transfers} = calculateSettlement(buildMembers(homeTotals), fractionDigits);
  return transfers.map(
    ({payer, payee, amount}) => `${payer.senderId} pays ${payee.senderId} ${amount}`,
  );
}

function calculateSettledCost(member, transfers) {
  return new Decimal(member.homeTotal)
    .plus(sumLines(transfers.filter(({payer}) => payer === member)))
    .minus(sumLines(transfers.filter(({payee}) => payee === member)));
}

const amountArbitrary = fc
  .oneof(fc.nat(5), fc.nat())
  .map(centCount => Decimal.div(centCount, 100).toFixed());
const membersArbitrary = fc.array(amountArbitrary, {minLength: 2, maxLength: 8}).map(buildMembers);

it('transfers half of the difference between two members', () => {
  expect(listTransfers(['300', '100'])).toEqual(['b pays a 100']);
});

it('has no transfer when the totals are equal', () => {
  expect(listTransfers(['42.5', '42.50'])).toEqual([]);
});

it('has no transfer when the totals differ by one cent', () => {
  expect(listTransfers(['10.00', '10.01'])).toEqual([]);
});

it('assigns the remainder to the member who paid most', () => {
  expect(listTransfers(['0', '100', '0'])).toEqual(['c pays b 33.33', 'a pays b 33.33']);
});

it('splits one debt between two creditors', () => {
  expect(listTransfers(['170', '130', '0'])).toEqual(['c pays a 70', 'c pays b 30']);
});

it.each([
  [0, 'b pays a 500'],
  [3, 'b pays a 500.5'],
])('transfers whole minor units with %i fraction digits', (fractionDigits, expectedTransfer) => {
  expect(listTransfers(['1001', '0'], fractionDigits)).toEqual([expectedTransfer]);
});

it('reports the share and whether it has a remainder', () => {
  expect(calculateSettlement(buildMembers(['100', '0', '0']), 2)).toMatchObject({
    shareAmount: '33.33',
    hasRemainder: true,
  });
});

it('leaves the settled costs at most one cent apart', () => {
  fc.assert(
    fc.property(membersArbitrary, members => {
      const {transfers} = calculateSettlement(members, 2);
      const costs = members.map(member => calculateSettledCost(member, transfers));

      expect(['0', '0.01']).toContain(
        Decimal.max(...costs)
          .minus(Decimal.min(...costs))
          .toFixed(),
      );
    }),
  );
});

it('needs fewer transfers than there are members', () => {
  fc.assert(
    fc.property(membersArbitrary, members => {
      expect(calculateSettlement(members, 2).transfers.length).toBeLessThan(members.length);
    }),
  );
});

it('does not depend on the order of the members', () => {
  fc.assert(
    fc.property(membersArbitrary, members => {
      expect(calculateSettlement([...members].reverse(), 2)).toEqual(
        calculateSettlement(members, 2),
      );
    }),
  );
});
