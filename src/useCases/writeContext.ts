import type {Queries} from '@db/repository';
import type {CurrencyCode} from '@domain/types';
import type {Services} from '@services/Services';

/** What a write needs inside its transaction. */
export interface WriteContext {
  queries: Queries;
  now: Date;
  homeCurrency: CurrencyCode;
  generateId(): string;
}

/** Runs `operation` in one transaction. */
export function runWrite<Result>(
  {repository, settingsStorage, clock, generateId}: Services,
  operation: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return repository.runTransaction(async queries => {
    const {homeCurrency} = await settingsStorage.loadSettings();
    return operation({queries, now: clock.now(), homeCurrency, generateId});
  });
}
