import {AppError} from '@domain/AppError';

import {SUMMARY_FORMAT} from '../householdSummary/summaryFile';
import {createTruncatedError} from './archiveErrors';
import {ARCHIVE_FORMAT, ARCHIVE_FORMAT_VERSION} from './archiveFormat';

const FORMAT_FIELD = /"format"\s*:\s*"([\w-]+)"/;
const VERSION_FIELD = /"formatVersion"\s*:\s*(\d+)/;
const ARCHIVE_PREFIX = `[\n{"format":"${ARCHIVE_FORMAT}"`;

/**
 * Throws an AppError unless `leadingText` is the start of an archive that this release reads.
 * It searches the text, because another file or a later version may have any structure.
 */
export function identifyArchive(leadingText: string): void {
  if (ARCHIVE_PREFIX.startsWith(leadingText)) {
    throw createTruncatedError();
  }
  const format = FORMAT_FIELD.exec(leadingText)?.[1];
  if (format !== ARCHIVE_FORMAT) {
    throw new AppError(
      format === SUMMARY_FORMAT ? 'archiveIsSummary' : 'notArchive',
      `The file is not a backup archive: format must be ${ARCHIVE_FORMAT}, received ${format}`,
    );
  }
  const formatVersion = Number(VERSION_FIELD.exec(leadingText)?.[1]);
  if (formatVersion > ARCHIVE_FORMAT_VERSION) {
    throw new AppError(
      'archiveTooNew',
      `The archive is from a newer version: formatVersion must be at most ${ARCHIVE_FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
}
