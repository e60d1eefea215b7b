import {AppError} from '@domain/AppError';
import {BYTES_PER_MEGABYTE} from '@domain/fileSize';

/** Bounds the text that an import holds in memory. */
const MAX_RECORD_MEGABYTES = 16;

export function createDamagedError(cause: string): AppError {
  return new AppError('archiveDamaged', `The archive is malformed: ${cause}`);
}

export function createTruncatedError(): AppError {
  return new AppError('archiveTruncated', 'The archive is truncated: the file ends too early');
}

export function assertRecordLength(characterCount: number): void {
  if (characterCount > MAX_RECORD_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError(
      'archiveRecordTooLarge',
      `The archive is oversized: a record must be at most ${MAX_RECORD_MEGABYTES} MB`,
      {maxMegabytes: MAX_RECORD_MEGABYTES},
    );
  }
}
