import {findRepairIssues} from '@useCases/repair/findRepairIssues';
import fc from 'fast-check';

import {setCachedRate} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {createModel, DATES, INITIAL_EURO_RATE, userActions} from './userActions';

const RANGE = {startDate: DATES[0], endDate: DATES.at(-1)};

/** Calls `verifyState` with the app and the model after each of 60 random action sequences. */
function checkActionSequences(verifyState) {
  const sequences = fc.array(userActions, {maxLength: 40, size: 'max'});
  return fc.assert(
    fc.asyncProperty(sequences, async actions => {
      const services = await createTestServices();
      const model = createModel();
      await setCachedRate(services, 'EUR', INITIAL_EURO_RATE);
      for (const {runAction, input} of actions) {
        await runAction(services, model, input);
      }
      await verifyState(services, model);
    }),
    {numRuns: 60},
  );
}

function sumModelBy({expenses}, fieldName) {
  const totals = {};
  for (const {amount, rate, [fieldName]: key} of expenses.values()) {
    totals[key] = (totals[key] ?? 0) + (rate === null ? 0 : amount / rate);
  }
  return totals;
}

function indexTotalsBy(rows, fieldName) {
  return Object.fromEntries(rows.map(row => [row[fieldName], Number(row.total)]));
}

it('agrees with the model on the total of each category', () =>
  checkActionSequences(async ({repository}, model) => {
    const rows = await repository.totals.sumByGroup('category', RANGE);

    expect(indexTotalsBy(rows, 'key')).toEqual(sumModelBy(model, 'categoryId'));
  }));

it('agrees with the model on the total of each day', () =>
  checkActionSequences(async ({repository}, model) => {
    const rows = await repository.totals.listDailyTotals(RANGE);

    expect(indexTotalsBy(rows, 'date')).toEqual(sumModelBy(model, 'localDate'));
  }));

it('leaves no orphan link for Cleanup & Repair to find', () =>
  checkActionSequences(async services => {
    const {openFindings} = await findRepairIssues(services);

    expect(openFindings.map(finding => finding.kind)).not.toContain('orphanLink');
  }));
