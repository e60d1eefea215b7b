import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import {AppError} from '@domain/AppError';
import {createEditStamp} from '@domain/entity';
import {requireName} from '@domain/labels';
import type {Category} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';

type CategoryInput = Pick<Category, 'id' | 'name' | 'icon' | 'color' | 'archived'>;

export function saveCategory(services: Services, input: CategoryInput): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
    if (input.id === OTHER_CATEGORY_ID && input.archived) {
      throw new AppError('categoryRequired', `archived must be false for category ${input.id}`);
    }
    const previousCategory = await queries.categories.findById(input.id);
    await queries.categories.save({
      ...input,
      name: requireName(input.name),
      isDefault: previousCategory?.isDefault ?? false,
      ...createEditStamp(now, previousCategory),
    });
  });
}
