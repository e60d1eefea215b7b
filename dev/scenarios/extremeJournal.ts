import {CATEGORY_ICONS} from '@constants/categoryIcons';
import {CATEGORY_COLORS} from '@constants/colors';
import {addCalendarDays, toCalendarDate} from '@domain/dates/calendarDate';
import {createEditStamp} from '@domain/entity';
import type {Services} from '@services/Services';
import {saveExpense} from '@useCases/expenses/saveExpense';
import {saveJournalText} from '@useCases/journal/editJournalEntry';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';
import {saveMood} from '@useCases/moods/saveMood';

import {createRandom} from './random';

const DAY_COUNT = 30;
const LONG_NAME = 'The Extraordinarily Long-Named International Delicatessen and Tea Room';

/** Writes layout edge cases: long names, 30 categories, 1e9 amounts and a missing rate. */
export async function seedExtremeJournal(services: Services): Promise<void> {
  const {repository, clock, generateId} = services;
  const random = createRandom(1);
  const today = toCalendarDate(clock.now());
  const source = await savePayWithSource(services, {
    id: generateId(),
    name: `${LONG_NAME} card`,
    type: 'card',
  });
  await repository.exchangeRates.deleteByIds(['JPY'], clock.now());

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const date = addCalendarDays(today, -dayIndex);
    const categoryId = generateId();
    await repository.categories.save({
      id: categoryId,
      name: `Miscellaneous household necessities ${dayIndex + 1}`,
      icon: random.pickItem(Object.keys(CATEGORY_ICONS)),
      color: random.pickItem(Object.keys(CATEGORY_COLORS)),
      isDefault: false,
      archived: false,
      ...createEditStamp(clock.now()),
    });
    await saveMood(services, {
      id: generateId(),
      date,
      mood: dayIndex % 2 ? 'tired' : 'celebrating',
      intensity: 5,
    });
    await saveJournalText(services, {date, text: `${LONG_NAME}. `.repeat(12)});
    for (const currency of dayIndex === 0 ? ['USD', 'CHF', 'JPY'] : ['USD']) {
      await saveExpense(services, {
        id: generateId(),
        amount: '1000000000',
        currency,
        localDate: date,
        localTime: '12:45',
        merchant: LONG_NAME,
        categoryId,
        payWithId: source.id,
      });
    }
  }
}
