import {AppError} from '@domain/AppError';

export function createDamagedError(cause: string): AppError {
  return new AppError('archiveDamaged', `The archive is malformed: ${cause}`);
}

export function createTruncatedError(): AppError {
  return new AppError('archiveTruncated', 'The archive is truncated: the file ends too early');
}
