import {parseLines} from './parseLines';

describe('choice of the merchant', () => {
  it.each([
    [
      'takes the first line that is not numeric',
      ['00412', 'Corner Market', 'Total 24.50'],
      'Corner Market',
    ],
    [
      'skips the customer',
      ['Blue Heron', '128 Harbor Street', 'Invoice', 'Acme Ltd'],
      'Blue Heron',
    ],
    ['skips a document title', ['TAX INVOICE', 'Corner Market'], 'Corner Market'],
    ['skips a slogan', ['Fresh every day', 'Corner Market', '128 Harbor Street'], 'Corner Market'],
    ['skips a handwritten note', ['team lunch', 'BLUE HERON', '128 Harbor Street'], 'BLUE HERON'],
    ['skips a logo fragment', ['CM', 'Blue Heron', '128 Harbor Street'], 'Blue Heron'],
    [
      'skips an address',
      ['128 Harbor Street', 'Springfield, IL 62701', 'Corner Market'],
      'Corner Market',
    ],
    [
      'skips a description below the name',
      ['Blue Heron', 'Fine Mexican Restaurant', '128 Harbor Street'],
      'Blue Heron',
    ],
    [
      'prefers the registered company',
      ['NOODLE HOUSE', 'BLUE HERON SDN BHD'],
      'BLUE HERON SDN BHD',
    ],
    ['keeps a name that starts with digits', ['24 Hour Mart', '128 Harbor Street'], '24 Hour Mart'],
    [
      'keeps a name that contains a street',
      ['5th Street Grill', '128 Harbor Street'],
      '5th Street Grill',
    ],
    [
      'keeps a name that contains a title word',
      ['Border Grill', '128 Harbor Street'],
      'Border Grill',
    ],
    [
      'keeps a name that ends with a title word',
      ['The Long Table', '128 Harbor Street'],
      'The Long Table',
    ],
    ['keeps a short name', ['KFZ', '128 Harbor Street', 'Front counter'], 'KFZ'],
    ['keeps accents', ['Bäckerei Müller', 'Hafenstr. 12'], 'Bäckerei Müller'],
    ['returns null without a name', ['2024-03-02', 'TOTAL 24.50'], null],
  ])('%s', (_title, lines, expectedMerchant) => {
    expect(parseLines(lines).merchant).toBe(expectedMerchant);
  });
});

describe('extent of the name', () => {
  it.each([
    ['removes a greeting', ['Welcome to Corner Market!'], 'Corner Market'],
    ['removes a title on the same row', ['Corner Market TAX INVOICE'], 'Corner Market'],
    ['removes a serial number', ['#0042 Corner Market'], 'Corner Market'],
    [
      'joins a name on three lines',
      ['Blue Heron', 'Enterprise (North', 'Quay) Ltd'],
      'Blue Heron Enterprise (North Quay) Ltd',
    ],
    ['removes decoration', ['*** Corner Market ***'], 'Corner Market'],
    ['removes a registration number', ['BLUE HERON SDN BHD (123456-X)'], 'BLUE HERON SDN BHD'],
    ['removes a telephone number', ['Corner Market Tel 555-010-2030'], 'Corner Market'],
    ['replaces a zero inside a word', ['C0RNER MARKET'], 'CORNER MARKET'],
    [
      'joins a legal form on the next line',
      ['BLUE HERON', 'TRADING (M) SDN BHD'],
      'BLUE HERON TRADING (M) SDN BHD',
    ],
    [
      'joins a business type on the previous line',
      ['Ristorante', 'Airone Blu'],
      'Ristorante Airone Blu',
    ],
    ['joins lines at an ampersand', ['Heron Books &', 'Maps Ltd'], 'Heron Books & Maps Ltd'],
  ])('%s', (_title, lines, expectedMerchant) => {
    expect(parseLines(lines).merchant).toBe(expectedMerchant);
  });
});

describe('merchant confidence', () => {
  it.each([['the first line', ['Blue Heron', 'TOTAL 24.50']]])(
    'is at least 0.5 for %s',
    (_title, lines) => {
      expect(parseLines(lines).confidence.merchant).toBeGreaterThanOrEqual(0.5);
    },
  );

  it.each([['a line below the address', ['128 Harbor Street', 'Front counter']]])(
    'is below 0.5 for %s',
    (_title, lines) => {
      expect(parseLines(lines).confidence.merchant).toBeLessThan(0.5);
    },
  );
});
