import type {SerializedAppError} from '@domain/AppError';
import type {TFunction} from 'i18next';

const EXPLAINED_ERROR_CODES = [
  'notArchive',
  'archiveIsSummary',
  'archiveTruncated',
  'archiveDamaged',
  'archiveTooNew',
  'fileTooLarge',
  'archiveRecordTooLarge',
  'homeAmountTooLarge',
] as const;

export function describeRestoreError({code, details}: SerializedAppError, t: TFunction) {
  const key = EXPLAINED_ERROR_CODES.find(candidate => candidate === code) ?? 'unexpected';
  return {
    title: t(`backup.restore.errors.${key}.title`),
    message: t(`backup.restore.errors.${key}.message`, details),
  };
}
