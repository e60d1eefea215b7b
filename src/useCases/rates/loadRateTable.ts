import type {RateTable} from '@domain/money/conversion';
import type {Services} from '@services/Services';

export function loadRateTable({repository}: Services): Promise<RateTable> {
  return repository.exchangeRates.getRateTable();
}
