import {skipOccurrence, undoSkipOccurrence} from '@useCases/bills/skipOccurrence';

import {addBill, readNextDueDate} from '../../support/billBuilders';
import {createTestServices} from '../../support/createTestServices';

let services;
let rent;
let mayOccurrence;

beforeEach(async () => {
  services = await createTestServices({today: '2027-04-26'});
  rent = await addBill(services, {name: 'Rent', nextDueDate: '2027-05-01'});
  mayOccurrence = {billId: rent.id, dueDate: '2027-05-01'};
});

describe('skipOccurrence', () => {
  it('advances with no expense', async () => {
    await skipOccurrence(services, mayOccurrence);

    expect(await readNextDueDate(services, rent)).toBe('2027-06-01');
    expect(await services.repository.totals.sumMatching({})).toMatchObject({expenseCount: 0});
  });

  it('advances once for two concurrent calls', async () => {
    await Promise.all([
      skipOccurrence(services, mayOccurrence),
      skipOccurrence(services, mayOccurrence),
    ]);

    expect(await readNextDueDate(services, rent)).toBe('2027-06-01');
  });

  it('can be undone', async () => {
    await skipOccurrence(services, mayOccurrence);

    await undoSkipOccurrence(services, mayOccurrence);

    expect(await readNextDueDate(services, rent)).toBe('2027-05-01');
  });
});
