import {compareSummaries} from '@domain/household/comparison';

import {buildSummary, buildSummaryLine} from '../../support/householdBuilders';

/** The user's own side is 100.00 USD of groceries. */
function compareWithPartner(partnerOverrides, inputOverrides = {}) {
  return compareSummaries({
    ownSummary: buildSummary({senderId: 'own'}),
    receivedSummaries: [buildSummary(partnerOverrides)],
    homeCurrency: 'USD',
    localRates: {USD: '1', EUR: '0.5'},
    ...inputOverrides,
  });
}

function buildBillLine(name, amount) {
  return buildSummaryLine({type: 'bill', builtInId: null, name, amount});
}

describe('rows', () => {
  it('matches a built-in category by id across languages', () => {
    const {rows} = compareWithPartner({lines: [buildSummaryLine({name: 'Súper', amount: '40'})]});

    expect(rows).toMatchObject([{total: '140', memberAmounts: [{amount: '100'}, {amount: '40'}]}]);
  });

  it('matches other lines by name, ignoring case and accents', () => {
    const {rows} = compareWithPartner(
      {lines: [buildBillLine('Calefacción', '40')]},
      {ownSummary: buildSummary({senderId: 'own', lines: [buildBillLine('CALEFACCION', '10')]})},
    );

    expect(rows).toMatchObject([{total: '50'}]);
  });

  it('keeps a bill apart from a category of the same name', () => {
    const {rows} = compareWithPartner({lines: [buildBillLine('Groceries', '400')]});

    expect(rows).toMatchObject([{total: '400'}, {total: '100'}]);
  });

  it("sums one member's bills of the same name", () => {
    const {rows} = compareWithPartner({
      lines: [buildBillLine('Phone', '10'), buildBillLine('Phone', '15')],
    });

    expect(rows[1].memberAmounts).toMatchObject([{amount: '25'}]);
  });
});

describe('currencies', () => {
  it("converts at the sender's rate instead of the local one", () => {
    expect(compareWithPartner({currency: 'EUR', usdRate: '0.8'}).combinedTotal).toBe('225');
  });

  it('converts at the local rate when the summary has none', () => {
    expect(compareWithPartner({currency: 'EUR', usdRate: null}).combinedTotal).toBe('300');
  });

  it('needs no rate when the currencies are equal', () => {
    const ownSummary = buildSummary({senderId: 'own', currency: 'RON', usdRate: null});

    const comparison = compareWithPartner(
      {currency: 'RON', usdRate: null},
      {ownSummary, homeCurrency: 'RON'},
    );

    expect(comparison).toMatchObject({combinedTotal: '200', missingRateCurrencies: []});
  });

  it('omits a member without a rate and names the currency', () => {
    expect(compareWithPartner({currency: 'RON', usdRate: null})).toMatchObject({
      combinedTotal: '100',
      rows: [{total: '100'}],
      missingRateCurrencies: ['RON'],
    });
  });

  it('rounds converted lines so that they add up to the converted total', () => {
    const lines = ['Gas', 'Water', 'Phone'].map(name => buildBillLine(name, '1.00'));

    const {rows} = compareWithPartner({currency: 'EUR', usdRate: '3', lines});

    expect(rows.map(row => row.total)).toEqual(['100', '0.34', '0.33', '0.33']);
  });
});

describe('settlement', () => {
  it('is null while a rate is missing', () => {
    expect(compareWithPartner({currency: 'RON', usdRate: null}).settlement).toBeNull();
  });

  it("is null without the user's own summary", () => {
    expect(compareWithPartner({}, {ownSummary: null}).settlement).toBeNull();
  });

  it('includes a member who paid nothing', () => {
    expect(compareWithPartner({lines: []}).settlement.transfers).toMatchObject([
      {payer: {senderId: 'partner'}, payee: {isOwn: true}, amount: '50'},
    ]);
  });
});
