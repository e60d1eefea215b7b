import {createEditStamp} from '@domain/entity';
import {requireName} from '@domain/labels';
import {normalizeText} from '@domain/text';
import type {PayWithSource} from '@domain/types';
import type {Services} from '@services/Services';

type PayWithSourceInput = Pick<PayWithSource, 'id' | 'name' | 'type'> & {archived?: boolean};

export function savePayWithSource(
  {repository, clock}: Services,
  input: PayWithSourceInput,
): Promise<PayWithSource> {
  return repository.runTransaction(async queries => {
    const previousSource = await queries.payWithSources.findById(input.id);
    const source: PayWithSource = {
      id: input.id,
      name: requireName(input.name),
      normalizedName: normalizeText(input.name),
      type: input.type,
      archived: input.archived ?? previousSource?.archived ?? false,
      ...createEditStamp(clock.now(), previousSource),
    };
    await queries.payWithSources.save(source);
    return source;
  });
}
