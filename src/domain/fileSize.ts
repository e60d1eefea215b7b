import {AppError} from './AppError';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Throws AppError `fileTooLarge`, with `maxMegabytes` in its details, above `maxByteCount`. */
export function assertFileSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new AppError(
      'fileTooLarge',
      `byteCount must be at most ${maxByteCount}, received ${byteCount}`,
      {maxMegabytes: Math.round(maxByteCount / BYTES_PER_MEGABYTE)},
    );
  }
}
