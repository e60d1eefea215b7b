import {applyEdit} from '@domain/entity';
import {saveExpense} from '@useCases/expenses/saveExpense';
import {saveMood} from '@useCases/moods/saveMood';

/** A Thursday. */
export const TEST_DATE = '2027-01-21';

let idCount = 0;

/** Unique within a test file, so two journals in one test never share an id. */
export function generateTestId() {
  idCount += 1;
  return `id-${String(idCount).padStart(6, '0')}`;
}

export function buildExpenseInput(overrides = {}) {
  return {
    id: generateTestId(),
    amount: '10.00',
    currency: 'USD',
    localDate: TEST_DATE,
    localTime: '12:00',
    ...overrides,
  };
}

export function addExpense(services, overrides = {}) {
  return saveExpense(services, buildExpenseInput(overrides));
}

export function addMood(services, mood, date = TEST_DATE) {
  return saveMood(services, {id: generateTestId(), date, mood, intensity: 3});
}

/** Changes a cached rate and leaves every expense as it is. */
export async function setCachedRate({repository, clock}, currency, rate) {
  const exchangeRate = await repository.exchangeRates.getById(currency);
  await repository.exchangeRates.save(applyEdit(exchangeRate, {rate}, clock.now()));
}

export function deleteCachedRate({repository, clock}, currency) {
  return repository.exchangeRates.deleteByIds([currency], clock.now());
}

export function addExpenses(services, overridesList) {
  return Promise.all(overridesList.map(overrides => addExpense(services, overrides)));
}
