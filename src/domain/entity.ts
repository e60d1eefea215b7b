import {AppError} from './AppError';
import type {Entity, Timestamp} from './types';

export const EPOCH_TIMESTAMP: Timestamp = new Date(0).toISOString();

/** Returns `max(now, previous + 1 ms)`, which increases even when the clock is set back. */
export function createLaterTimestamp(now: Date, previous?: Timestamp): Timestamp {
  const earliestTimeMs = previous === undefined ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(now.getTime(), earliestTimeMs)).toISOString();
}

/** Stamps an automatic change: 1 ms is the same in every journal, and loses to any later edit. */
export function incrementTimestamp(previous: Timestamp): Timestamp {
  return createLaterTimestamp(new Date(0), previous);
}

/** Returns the fields that mark a row as edited at `now`. `previous` is the stored row, if any. */
export function createEditStamp(now: Date, previous?: Entity | null): Omit<Entity, 'id'> {
  return {updatedAt: createLaterTimestamp(now, previous?.updatedAt), syncState: 'pending'};
}

/** Returns `row` with `changes` applied and marked as edited at `now`. */
export function applyEdit<Row extends Entity>(row: Row, changes: Partial<Row>, now: Date): Row {
  return {...row, ...changes, ...createEditStamp(now, row)};
}

export function createNotFoundError(tableName: string, id: string): AppError {
  return new AppError('notFound', `${tableName} has no row with id ${id}`);
}
