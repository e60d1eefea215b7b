import {addCalendarDays, toCalendarDate} from '@domain/dates/calendarDate';
import type {Services} from '@services/Services';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';

import {SAMPLE_SOURCES} from './sampleHabits';

/** Adds a duplicate source and orphan links, as merging two journals can. No total changes. */
export async function seedSampleRepairIssues(services: Services): Promise<void> {
  const {repository, clock, generateId} = services;
  const now = clock.now();
  const [card] = SAMPLE_SOURCES;
  const duplicate = await savePayWithSource(services, {
    ...card,
    id: generateId(),
    name: card.name.toLowerCase(),
  });
  await repository.expenses.updateMatching(
    {payWithId: card.id, categoryId: 'shopping'},
    {payWithId: duplicate.id},
    now,
  );
  await repository.expenses.updateMatching(
    {localDate: addCalendarDays(toCalendarDate(now), -45)},
    {journalEntryId: generateId()},
    now,
  );
}
