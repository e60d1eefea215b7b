import {type SerializedAppError, serializeError} from '@domain/AppError';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Services} from '@services/Services';

/** A query provides the tags of the data that it reads. A mutation invalidates those it writes. */
export const ALL_TAGS = [
  'Backup',
  'Bill',
  'Expense',
  'Household',
  'Import',
  'Insight',
  'Journal',
  'Label',
  'Mood',
  'Rate',
  'Repair',
  'Settings',
] as const;

/** Each file in endpoints/ injects the endpoints of one feature. */
export const api = createApi({
  baseQuery: fakeBaseQuery<SerializedAppError>(),
  tagTypes: ALL_TAGS,
  endpoints: () => ({}),
});

/** Adapts a use case to the `queryFn` of an endpoint. */
export function createQueryFn<Result, Argument = void>(
  runUseCase: (services: Services, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: NoInfer<Argument>,
    {extra}: {extra: unknown},
  ): Promise<{data: Result} | {error: SerializedAppError}> => {
    try {
      const result = await runUseCase(extra as Services, argument);
      // RTK Query rejects `undefined` as data.
      return {data: (result ?? null) as Result};
    } catch (error) {
      return {error: serializeError(error)};
    }
  };
}
