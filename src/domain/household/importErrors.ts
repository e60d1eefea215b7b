import {AppError, type ErrorDetails} from '@domain/AppError';

export const MAX_SUMMARY_MEGABYTES = 1;

/** Every reason for which a picked file is refused. Each has its own message on screen. */
export const SUMMARY_ERROR_CODES = [
  'fileTooLarge',
  'summaryAlreadyImported',
  'summaryEmpty',
  'summaryIsBackup',
  'summaryIsOwn',
  'summaryMalformed',
  'summaryNewerVersion',
  'summaryOutdated',
  'summaryTruncated',
  'summaryUnknownFormat',
] as const;

export function createSummaryError(
  code: (typeof SUMMARY_ERROR_CODES)[number],
  message: string,
  details?: ErrorDetails,
): AppError {
  return new AppError(code, message, details);
}
