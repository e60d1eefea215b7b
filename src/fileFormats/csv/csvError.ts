import {AppError, type ErrorDetails} from '@domain/AppError';
import type {CsvErrorCode} from '@domain/csvImport/types';

export function createCsvError(
  code: CsvErrorCode,
  message: string,
  details?: ErrorDetails,
): AppError {
  return new AppError(code, message, details);
}
