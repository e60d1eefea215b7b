import type {CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';
export interface OperationContext {
  services: Services;
  today: CalendarDate;
}

/**
 * One use case with realistic input, for a journal that `seedLargeJournal` wrote. It creates what
 * the call needs and returns the call, so the benchmarks and the fault tests can repeat it.
 */
export type Operation = (context: OperationContext) => OperationCall | Promise<OperationCall>;

type OperationCall = () => Promise<unknown>;
