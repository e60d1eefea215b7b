import {createEditStamp} from '@domain/entity';
import {requireName} from '@domain/labels';
import {normalizeText} from '@domain/text';
import type {PayWithSource} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';

type PayWithSourceInput = Pick<PayWithSource, 'id' | 'name' | 'type'> & {archived?: boolean};

export function savePayWithSource(
  services: Services,
  input: PayWithSourceInput,
): Promise<PayWithSource> {
  return runWrite(services, async ({queries, now}) => {
    const previousSource = await queries.payWithSources.findById(input.id);
    const source: PayWithSource = {
      id: input.id,
      name: requireName(input.name),
      normalizedName: normalizeText(input.name),
      type: input.type,
      archived: input.archived ?? previousSource?.archived ?? false,
      ...createEditStamp(now, previousSource),
    };
    await queries.payWithSources.save(source);
    return source;
  });
}
