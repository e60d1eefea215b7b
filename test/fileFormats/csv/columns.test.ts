import {listAmounts, readLines} from './csvTestHelpers';

const EXPECTED_ROW = {localDate: '2024-01-31', merchant: 'Kiosk', amount: '4.50'};

describe('header synonyms', () => {
  it.each([
    'Date;Description;Amount',
    ' DATE ; EXPENSE ; COST ($) ',
    'Fecha;Concepto;Importe',
    'Datum;Beschreibung;Betrag in EUR',
    'Date;Libellé;Montant',
  ])('maps %s', async header => {
    const result = await readLines([header, '31/01/2024;Kiosk;4,50']);

    expect(result.expenseRows).toMatchObject([EXPECTED_ROW]);
  });

  it.each([
    'Date;Description;Debit;Credit;Total',
    'Fecha;Concepto;Cargo;Abono;Saldo',
    'Datum;Empfänger;Soll;Haben;Saldo',
    'Date;Libellé;Débit euros;Crédit euros;Solde',
  ])('maps the two amount columns of %s', async header => {
    const result = await readLines([header, '31/01/2024;Kiosk;4,50;;10', '31/01/2024;Pay;;90;100']);

    expect(result).toMatchObject({expenseRows: [EXPECTED_ROW], skippedRows: [{reason: 'income'}]});
  });
});

describe('manual mapping', () => {
  const FINNISH_LINES = ['Tiliote', 'Päivä;Saaja;Määrä', '31.01.2024;Kiosk;4,50'];

  it('reports an ambiguity for each required column that is unknown', async () => {
    expect((await readLines(FINNISH_LINES)).ambiguities).toMatchObject([
      {option: 'columnMapping', field: 'date', lineNumber: 3},
      {option: 'columnMapping', field: 'amount', lineNumber: 3},
    ]);
  });

  it('lists the columns with an example value', async () => {
    expect((await readLines(FINNISH_LINES)).columns).toEqual([
      {header: 'Päivä', exampleValue: '31.01.2024'},
      {header: 'Saaja', exampleValue: 'Kiosk'},
      {header: 'Määrä', exampleValue: '4,50'},
    ]);
  });

  it('applies the columnMapping option', async () => {
    const result = await readLines(FINNISH_LINES, {
      columnMapping: {date: 0, merchant: 1, amount: 2},
    });

    expect(result.expenseRows).toMatchObject([EXPECTED_ROW]);
  });

  it('keeps the first row of a file without a header', async () => {
    const result = await readLines(['2024-01-30,5', '2024-01-31,6'], {
      columnMapping: {date: 0, amount: 1},
    });

    expect(listAmounts(result)).toEqual(['5.00', '6.00']);
  });

  it('reports an ambiguity when several columns could be the amount', async () => {
    const result = await readLines(['Date,Price,Quantity,Total', '2024-01-31,2,3,6']);

    expect(result.ambiguities).toMatchObject([{option: 'columnMapping', field: 'amount'}]);
  });

  it('unmaps a field whose index is null', async () => {
    const result = await readLines(['Date,Type,Amount', '2024-01-31,Credit,5'], {
      columnMapping: {type: null},
    });

    expect(listAmounts(result)).toEqual(['5.00']);
  });
});
