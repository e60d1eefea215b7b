import type {CsvField} from '@domain/csvImport/types';

function splitNames(commaSeparatedNames: string): string[] {
  return commaSeparatedNames.split(',').map(name => name.trim());
}

/**
 * The header keys of each field (see `parseHeaderCell`), best first. A column belongs to the first
 * field that takes it, so Description is the note only where another column is the merchant.
 */
export const HEADER_SYNONYMS: Record<CsvField, string[]> = {
  // Purchase dates precede posting dates.
  date: splitNames(`full date, transaction date, trans date, purchase date, started date,
    date started, belegdatum, fecha operacion, fecha de operacion, f operacion, date operation,
    date d operation, date de l operation, date, fecha, datum, date time, datetime, timestamp,
    booking date, posting date, post date, posted date, completed date, buchungstag, buchungsdatum,
    buchung, fecha contable, date de comptabilisation, date comptable, value date, wertstellung,
    valutadatum, fecha valor, f valor, date de valeur, date valeur, created, period, periodo,
    zeitraum, periode, date of purchase, expense date, payment date, date paid, day, dia, jour, when`),
  time: splitNames('time, transaction time, hora, uhrzeit, zeit, heure'),
  amount: splitNames(`amount, transaction amount, amount spent, amount paid, cost, price, total,
    sum, value, importe, monto, cantidad, precio, coste, costo, betrag, buchungsbetrag, umsatz,
    preis, kosten, summe, montant, prix, cout, somme`),
  inflow: splitNames(`inflow, credit, credits, credit amount, paid in, money in, in, deposit,
    deposits, income, abono, abonos, haber, credito, ingreso, ingresos, haben, eingang, einnahme,
    einnahmen, recette, recettes`),
  outflow: splitNames(`outflow, debit, debits, debit amount, paid out, money out, out, withdrawal,
    withdrawals, spent, spending, expense, expenses, cargo, cargos, debe, debito, gasto, gastos,
    soll, ausgang, ausgabe, ausgaben, depense, depenses`),
  currency: splitNames(`currency, currency code, ccy, moneda, divisa, wahrung, waehrung,
    buchungswahrung, devise, monnaie`),
  merchant: splitNames(`merchant, merchant name, payee, partner name, counterparty, vendor, store,
    shop, where, comercio, establecimiento, beneficiario, tienda, zahlungsempfanger in,
    zahlungsempfanger, beguenstigter zahlungspflichtiger, begunstigter zahlungspflichtiger,
    auftraggeber begunstigter, auftraggeber empfanger, empfanger, handler, geschaft, commercant,
    beneficiaire, magasin, title, name, description, transaction description, narrative, item,
    what, expense, details, concepto, descripcion, detalle, gasto, beschreibung,
    transaktionsbeschreibung, bezeichnung, ausgabe, libelle, libelle operation, depense`),
  note: splitNames(`note, notes, notes and tags, memo, comment, comments, payment reference, nota,
    notas, comentario, comentarios, observaciones, verwendungszweck, notiz, notizen, bemerkung,
    kommentar, remarque, commentaire, description, descripcion, beschreibung, reference`),
  noteTitle: ['note title'],
  category: splitNames('category, category name, categoria, kategorie, categorie'),
  account: splitNames(`pay with, paid with, payment method, account, accounts, account name, wallet,
    cuenta, cuentas, forma de pago, metodo de pago, konto, konten, zahlungsart, compte, comptes,
    moyen de paiement`),
  kind: ['kind'],
  mood: ['mood'],
  bill: ['bill'],
  type: splitNames(`income expense, debit credit, credit debit, dr cr, cr dr, d c, direction,
    in out, ingreso gasto, ingresos gastos, soll haben, s h, einnahme ausgabe, einnahmen ausgaben,
    revenu depense, revenus depenses, sens, transaction type, type, tipo, umsatztyp,
    transaktionstyp, typ, art, buchungstext`),
  status: splitNames('status, state, estado, statut, etat'),
  transactionId: ['transaction id'],
};
