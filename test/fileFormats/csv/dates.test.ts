import {toLocalInstant} from '@domain/dates/calendarDate';

import {listDates, readLines} from './csvTestHelpers';

function readDates(dates: string[], options = {}) {
  return readLines(['Date,Amount (EUR)', ...dates.map(date => `"${date}",5`)], options);
}

describe('date spellings', () => {
  it.each([
    '2024-01-31',
    '2024/1/31',
    '20240131',
    '31/01/2024',
    '1/31/24',
    '31.01.24',
    '31-Jan-24',
    '31 de enero de 2024',
    '31. Januar 2024',
    '31 janv. 2024',
    'January 31st, 2024',
    'Wed, 31 Jan 2024',
    '45322',
  ])('reads %s', async date => {
    expect(listDates(await readDates([date]))).toEqual(['2024-01-31']);
  });

  it.each([
    '2023-02-29',
    '31/31/2024',
    '0024-01-31',
    '31 Foo 2024',
    'Jan 31',
    '2024-01-31 23:00 PST',
    '',
  ])('reports %j as invalid', async date => {
    expect((await readDates([date])).skippedRows).toEqual([
      {lineNumber: 2, reason: 'unreadable', errorCode: 'dateInvalid', value: date},
    ]);
  });
});

describe('times', () => {
  it.each([
    ['2024-01-31 6:11:59', '06:11'],
    ['2024-01-31T23:45:10.431', '23:45'],
    ['1/31/2024 12:05 AM', '00:05'],
    ['31/1/2024, 12:05\u202fp. m.', '12:05'],
    ['2024-01-31', null],
  ])('reads the time of %s', async (date, expectedTime) => {
    expect((await readDates([date])).expenseRows[0].localTime).toBe(expectedTime);
  });

  it('converts a time with a UTC offset to the local time zone', async () => {
    const [row] = (await readDates(['2024-01-31T23:30:00-05:00'])).expenseRows;

    expect(toLocalInstant(row.localDate, row.localTime).toISOString()).toBe(
      '2024-02-01T04:30:00.000Z',
    );
  });

  it('gives no time when every row is at midnight', async () => {
    const result = await readDates(['2024-01-31T00:00:00Z']);

    expect(result.expenseRows).toMatchObject([{localDate: '2024-01-31', localTime: null}]);
  });
});

describe('date order', () => {
  it('applies the order that a later row proves', async () => {
    expect(listDates(await readDates(['01/02/2024', '01/13/2024']))).toEqual([
      '2024-01-02',
      '2024-01-13',
    ]);
  });

  it('reports an ambiguity when no row proves an order, and assumes the shorter date range', async () => {
    const result = await readDates(['01/01/2024', '01/02/2024', '01/03/2024']);

    expect(result.ambiguities).toEqual([
      {option: 'dateOrder', assumedValue: 'mdy', lineNumber: 3, exampleValue: '01/02/2024'},
    ]);
  });

  it('reports an ambiguity when rows prove both orders', async () => {
    const result = await readDates(['13/01/2024', '01/14/2024']);

    expect(result.ambiguities).toMatchObject([{option: 'dateOrder'}]);
  });

  it('reports no ambiguity when both orders give the same dates', async () => {
    expect((await readDates(['03/03/2024'])).ambiguities).toEqual([]);
  });

  it('applies the dateOrder option', async () => {
    expect(await readDates(['01/02/2024'], {dateOrder: 'mdy'})).toMatchObject({
      expenseRows: [{localDate: '2024-01-02'}],
      ambiguities: [],
    });
  });

  it('ignores a dateOrder option that the file disproves', async () => {
    const result = await readDates(['01/02/2024', '13/02/2024'], {dateOrder: 'mdy'});

    expect(listDates(result)).toEqual(['2024-02-01', '2024-02-13']);
  });
});
