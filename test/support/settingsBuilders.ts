import {savePayWithSource} from '@useCases/labels/savePayWithSource';
import {removeRate} from '@useCases/rates/editRates';

import {addExpense, generateTestId} from './builders';

export function addPayWithSource(services, name, overrides = {}) {
  return savePayWithSource(services, {id: generateTestId(), name, type: 'card', ...overrides});
}

/** Adds an expense of 1,500 JPY that has no rate. */
export async function addUnconvertedExpense(services, overrides = {}) {
  await removeRate(services, 'JPY');
  return addExpense(services, {amount: '1500', currency: 'JPY', ...overrides});
}

/** Stores `links` on a new expense without checking that their targets exist. */
export async function addExpenseWithLinks(services, links) {
  const expense = {...(await addExpense(services)), ...links};
  await services.repository.expenses.save(expense);
  return expense;
}

export function reloadExpense({repository}, expense) {
  return repository.expenses.getById(expense.id);
}
