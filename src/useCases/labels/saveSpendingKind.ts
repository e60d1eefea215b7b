import {createEditStamp} from '@domain/entity';
import {requireName} from '@domain/labels';
import type {SpendingKind} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';

export function saveSpendingKind(
  services: Services,
  input: Pick<SpendingKind, 'id' | 'name' | 'archived'>,
): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
    const previousKind = await queries.spendingKinds.findById(input.id);
    await queries.spendingKinds.save({
      ...input,
      name: requireName(input.name),
      ...createEditStamp(now, previousKind),
    });
  });
}
