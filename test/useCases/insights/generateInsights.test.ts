import {insightEvidenceSchema} from '@domain/insights/evidence';
import {INSIGHT_KINDS} from '@domain/insights/insight';
import {deleteBill} from '@useCases/bills/deleteBill';
import {deleteExpense, restoreExpense} from '@useCases/expenses/deleteExpense';
import {generateInsights} from '@useCases/insights/generateInsights';
import {countUnreadInsights, loadInbox, setInsightState} from '@useCases/insights/inbox';
import {saveJournalText} from '@useCases/journal/editJournalEntry';

import {seedScenario} from '../../../dev/scenarios';
import {addExpense, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {
  addDays,
  addPaidBill,
  generateCards,
  HAPPY_DAY,
  STRESSED_DAY,
} from '../../support/insightBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('generates nothing for an empty journal', async () => {
  expect(await generateInsights(services, TEST_DATE)).toBe(false);
});

describe('a generated card', () => {
  let bill;
  let payments;
  let card;

  beforeEach(async () => {
    ({bill, payments} = await addPaidBill(services, ['40', '44', '48']));
    [card] = await generateCards(services, 'billTrend');
  });

  it('is unread', async () => {
    expect(await countUnreadInsights(services)).toBe(1);
  });

  it('is not written again by a second run', async () => {
    services.database.rejectWrites();

    expect(await generateInsights(services, TEST_DATE)).toBe(false);
  });

  it('is not a pending change', async () => {
    expect(await services.repository.insights.getById(card.id)).toMatchObject({
      syncState: 'clean',
      updatedAt: '1970-01-01T00:00:00.000Z',
    });
  });

  it('becomes a pending change when it is read', async () => {
    await setInsightState(services, {ids: [card.id], state: 'read'});

    expect(await services.repository.insights.getById(card.id)).toMatchObject({
      syncState: 'pending',
    });
  });

  it('leaves no row when its evidence is deleted', async () => {
    await deleteBill(services, bill.id);
    await generateInsights(services, TEST_DATE);

    expect(await services.repository.insights.listAll()).toEqual([]);
  });

  it('keeps only its dismissed state when its evidence is deleted', async () => {
    await setInsightState(services, {ids: [card.id], state: 'dismissed'});
    await deleteBill(services, bill.id);
    await generateInsights(services, TEST_DATE);

    expect(await services.repository.insights.listAll()).toMatchObject([
      {state: 'dismissed', evidence: null, refIds: '[]'},
    ]);
  });

  it('stays dismissed when its evidence is deleted and restored', async () => {
    await setInsightState(services, {ids: [card.id], state: 'dismissed'});
    const deletion = await deleteExpense(services, payments[0].id);
    await generateInsights(services, TEST_DATE);
    await restoreExpense(services, deletion);

    expect(await generateCards(services, 'billTrend')).toMatchObject([{state: 'dismissed'}]);
  });
});

describe('mood cards', () => {
  it('has none while only one mood has 3 days', async () => {
    await addDays(services, '2027-01-01', [STRESSED_DAY, HAPPY_DAY], 5);

    expect(await generateCards(services, 'moodSpend')).toEqual([]);
  });

  it('has an early look when two moods reach 3 days', async () => {
    await addDays(services, '2027-01-01', [STRESSED_DAY, HAPPY_DAY], 6);

    expect(await generateCards(services, 'moodSpend')).toMatchObject([{id: 'moodSpend:early'}]);
  });

  it('has an early look when those days are spread over more than 90', async () => {
    await addDays(services, '2026-06-01', [STRESSED_DAY], 3);
    await addDays(services, '2027-01-01', [HAPPY_DAY], 3);

    expect(await generateCards(services, 'moodSpend')).toMatchObject([{id: 'moodSpend:early'}]);
  });

  it('has one new card when the pattern of two moods becomes clear', async () => {
    await addDays(services, '2026-12-01', [STRESSED_DAY, HAPPY_DAY], 6);
    await generateInsights(services, TEST_DATE);
    await setInsightState(services, {ids: ['moodSpend:early'], state: 'dismissed'});
    await addDays(services, '2026-12-07', [STRESSED_DAY, HAPPY_DAY], 24);

    expect(await generateCards(services, 'moodSpend')).toMatchObject([
      {id: 'moodSpend:stressed:higher', state: 'unread'},
    ]);
  });
});

describe('overspend cards', () => {
  beforeEach(() =>
    addDays(services, '2027-01-01', [
      ...Array(7).fill({total: '20'}),
      {total: '90'},
      {total: '60'},
    ]),
  );

  it('has one only for a 30-day high', async () => {
    expect(await generateCards(services, 'overspend')).toMatchObject([
      {evidence: {date: '2027-01-08', total: '90', medianTotal: '20'}},
    ]);
  });

  it('updates the figures of a read card without making it unread', async () => {
    await generateInsights(services, TEST_DATE);
    await setInsightState(services, {ids: ['overspend:2027-01-08'], state: 'read'});
    await addExpense(services, {amount: '5', localDate: '2027-01-08'});

    expect(await generateCards(services, 'overspend')).toMatchObject([
      {state: 'read', evidence: {total: '95'}},
    ]);
  });

  it('shows the journal text of the day', async () => {
    await saveJournalText(services, {date: '2027-01-08', text: 'Deadline.'});

    expect(await generateCards(services, 'overspend')).toMatchObject([{excerpt: 'Deadline.'}]);
  });
});

describe('estimate cards', () => {
  it('has none in the first week of a journal', async () => {
    await addExpense(services, {localDate: '2027-01-15'});

    expect(await generateCards(services, 'estimate')).toEqual([]);
  });

  it('has one for the month after that week', async () => {
    await addExpense(services, {amount: '21', localDate: '2027-01-14'});

    expect(await generateCards(services, 'estimate')).toMatchObject([
      {id: 'estimate:2027-01', evidence: {estimatedTotal: '31'}},
    ]);
  });
});

describe.each([TEST_DATE, '2027-03-01', '2027-08-31'])('the sample scenario on %s', today => {
  let cards;

  beforeAll(async () => {
    const sampleServices = await createTestServices({today});
    await seedScenario(sampleServices, 'sample');
    await generateInsights(sampleServices, today);
    cards = await loadInbox(sampleServices);
  });

  it('has valid evidence of every kind', () => {
    const kinds = cards.map(card => insightEvidenceSchema.parse(card.evidence).kind);

    expect(new Set(kinds)).toEqual(new Set(INSIGHT_KINDS));
  });

  it('has a clear pattern', () => {
    expect(cards.map(card => card.id)).toContain('moodSpend:stressed:higher');
  });
});
