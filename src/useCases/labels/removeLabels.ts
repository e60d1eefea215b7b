import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import {AppError} from '@domain/AppError';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';

interface CategoryRemoval {
  categoryId: string;
  replacementId: string;
}

/** Moves the expenses and bills of `categoryId` to `replacementId`, and deletes the category. */
export function removeCategory(
  services: Services,
  {categoryId, replacementId}: CategoryRemoval,
): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
    if (categoryId === OTHER_CATEGORY_ID || categoryId === replacementId) {
      throw new AppError(
        'categoryRequired',
        `categoryId must differ from ${OTHER_CATEGORY_ID} and replacementId, received ${categoryId}`,
      );
    }
    const replacement = await queries.categories.getById(replacementId);
    await queries.expenses.updateMatching({categoryId}, {categoryId: replacement.id}, now);
    await queries.bills.updateMatching({categoryId}, {categoryId: replacement.id}, now);
    await queries.categories.deleteByIds([categoryId], now);
  });
}

export function removeSpendingKind(services: Services, kindId: string): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
    await queries.expenses.updateMatching({kindId}, {kindId: null}, now);
    await queries.spendingKinds.deleteByIds([kindId], now);
  });
}

export function removePayWithSource(services: Services, payWithId: string): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
    await queries.expenses.updateMatching({payWithId}, {payWithId: null}, now);
    await queries.payWithSources.deleteByIds([payWithId], now);
  });
}
