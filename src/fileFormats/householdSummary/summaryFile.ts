import type {AppError} from '@domain/AppError';
import {assertFileSize, BYTES_PER_MEGABYTE} from '@domain/fileSize';
import {createSummaryError, MAX_SUMMARY_MEGABYTES} from '@domain/household/importErrors';
import {type HouseholdSummary, householdSummarySchema} from '@domain/household/summary';
import {normalizeText} from '@domain/text';
import {ensureString} from 'ensure-string';
import {z} from 'zod';

import {ARCHIVE_FORMAT} from '../archive/archiveFormat';
import {parseJson} from '../parseJson';

export const MAX_SUMMARY_BYTE_COUNT = MAX_SUMMARY_MEGABYTES * BYTES_PER_MEGABYTE;

export const SUMMARY_FORMAT = 'spentiment-household-summary';
const SUMMARY_VERSION = 1;
const BACKUP_MARKER = new RegExp(`"format"\\s*:\\s*"${ARCHIVE_FORMAT}"`);

const formatSchema = z.object({format: z.literal(SUMMARY_FORMAT)});
const newerVersionSchema = z.object({version: z.int().gt(SUMMARY_VERSION)});
const currentVersionSchema = z.looseObject({version: z.literal(SUMMARY_VERSION)});

/** The sender's name distinguishes the files of one month in a shared directory. */
export function buildSummaryFileName({month, senderName}: HouseholdSummary): string {
  const nameWords = normalizeText(senderName).match(/[a-z0-9]+/g) ?? [];
  return `${['spentiment-summary', month, ...nameWords].join('-')}.json`;
}

/** The schema drops every field that it does not declare, so no other data can reach the file. */
export function serializeSummary(summary: HouseholdSummary): string {
  const content = {
    format: SUMMARY_FORMAT,
    version: SUMMARY_VERSION,
    ...householdSummarySchema.parse(summary),
  };
  return JSON.stringify(content, null, 2);
}

function createSyntaxError(text: string): AppError {
  if (text.trim() === '') {
    return createSummaryError('summaryEmpty', 'The file is empty');
  }
  const hasUnclosedBrace = text.split('{').length > text.split('}').length;
  if (text.trimStart().startsWith('{') && hasUnclosedBrace) {
    return createSummaryError('summaryTruncated', 'The JSON text ends inside an object');
  }
  const code = text.includes(SUMMARY_FORMAT) ? 'summaryMalformed' : 'summaryUnknownFormat';
  return createSummaryError(code, 'The file is not valid JSON');
}

function parseFields<Fields>(schema: z.ZodType<Fields>, content: unknown): Fields {
  const result = schema.safeParse(content);
  if (!result.success) {
    throw createSummaryError('summaryMalformed', z.prettifyError(result.error));
  }
  return result.data;
}

/**
 * Throws an AppError with one of SUMMARY_ERROR_CODES. For an oversized file, `bytes` need only be
 * its first `MAX_SUMMARY_BYTE_COUNT + 1` bytes.
 */
export function parseSummaryFile(bytes: Uint8Array): HouseholdSummary {
  const text = ensureString(bytes);
  if (BACKUP_MARKER.test(text)) {
    throw createSummaryError('summaryIsBackup', 'The file is a full backup');
  }
  assertFileSize(bytes.byteLength, MAX_SUMMARY_BYTE_COUNT);

  const content = parseJson(text);
  if (content === undefined) {
    throw createSyntaxError(text);
  }
  if (!formatSchema.safeParse(content).success) {
    throw createSummaryError('summaryUnknownFormat', `format must be ${SUMMARY_FORMAT}`);
  }
  const newerHeader = newerVersionSchema.safeParse(content).data;
  if (newerHeader) {
    throw createSummaryError(
      'summaryNewerVersion',
      `version must be at most ${SUMMARY_VERSION}, received ${newerHeader.version}`,
    );
  }
  return parseFields(householdSummarySchema, parseFields(currentVersionSchema, content));
}
