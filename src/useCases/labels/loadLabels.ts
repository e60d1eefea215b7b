import type {Services} from '@services/Services';

/** Returns every category, kind and pay-with source, archived ones included. */
export async function loadLabels({repository}: Services) {
  return {
    categories: await repository.categories.listAll(),
    kinds: await repository.spendingKinds.listAll(),
    payWithSources: await repository.payWithSources.listAll(),
  };
}
