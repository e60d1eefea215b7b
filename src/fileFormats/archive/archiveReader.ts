import {ARCHIVED_TABLE_NAMES, type ArchivedTableName} from '@domain/backup/archivedTables';
import {settingsSchema} from '@domain/settings';
import {z} from 'zod';

import {createDamagedError} from './archiveErrors';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_FORMAT_VERSION,
  type ArchiveHeader,
  type ContentRecord,
  type TableRecord,
} from './archiveFormat';
import {countSchema, idSchema, receiptIdSchema, timestampSchema} from './fieldSchemas';
import {createJsonArrayReader} from './jsonArrayReader';
import {countRecord, createRecordCounts, type RecordCounts} from './recordCounts';
import {ROW_SCHEMAS} from './rowSchemas';
import {type ArchiveSource, openTextBlocks} from './textBlocks';

function isBase64(text: string): boolean {
  try {
    atob(text);
    return text.length % 4 === 0;
  } catch {
    return false;
  }
}

const headerSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  formatVersion: z.literal(ARCHIVE_FORMAT_VERSION),
  createdAt: timestampSchema,
  journalId: idSchema,
  lastRateRefreshAt: timestampSchema.nullable(),
  settings: settingsSchema,
});

const recordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('rows'),
    table: z.enum(ARCHIVED_TABLE_NAMES),
    rows: z.array(z.unknown()),
  }),
  z.object({
    type: z.literal('photo'),
    receiptId: receiptIdSchema,
    base64: z.string().refine(isBase64),
  }),
  z.object({type: z.literal('end'), counts: z.record(z.string(), countSchema)}),
]);

function parseValue<Value>(schema: z.ZodType<Value>, input: unknown, inputName: string): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    const causes = result.error.issues.map(
      ({path, message}) => `${[inputName, ...path].join('.')}: ${message}`,
    );
    throw createDamagedError(causes.join('; '));
  }
  return result.data;
}

function parseRows<Name extends ArchivedTableName>(
  table: Name,
  rows: unknown[],
): TableRecord<Name> {
  return {type: 'rows', table, rows: rows.map(row => parseValue(ROW_SCHEMAS[table], row, table))};
}

function assertEqualCounts(counts: RecordCounts, expectedCounts: Record<string, number>): void {
  for (const [name, count] of Object.entries(counts)) {
    if (count !== expectedCounts[name]) {
      throw createDamagedError(
        `the end record lists ${expectedCounts[name]} ${name}, found ${count}`,
      );
    }
  }
}

export interface ArchiveReader {
  header: ArchiveHeader;
  /** Passes each validated record to `handleRecord`. The archive is complete once this resolves. */
  readContent(handleRecord: (record: ContentRecord) => Promise<void>): Promise<RecordCounts>;
}

/** Every rejection that the file causes is an AppError whose code names the cause. */
export async function openArchive(source: ArchiveSource): Promise<ArchiveReader> {
  const {readObject, readEnd} = createJsonArrayReader(await openTextBlocks(source));
  const readRecord = async () => parseValue(recordSchema, await readObject(), 'record');
  return {
    header: parseValue(headerSchema, await readObject(), 'header'),
    async readContent(handleRecord) {
      const counts = createRecordCounts();
      let record = await readRecord();
      while (record.type !== 'end') {
        const contentRecord =
          record.type === 'rows' ? parseRows(record.table, record.rows) : record;
        countRecord(counts, contentRecord);
        await handleRecord(contentRecord);
        record = await readRecord();
      }
      assertEqualCounts(counts, record.counts);
      await readEnd();
      return counts;
    },
  };
}
