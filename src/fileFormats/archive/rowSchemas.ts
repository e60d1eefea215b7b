import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import {
  type ArchivedRows,
  type ArchivedTableName,
  ENTITY_TABLE_NAMES,
} from '@domain/backup/archivedTables';
import type {ImportedItem} from '@domain/csvImport/importedItems';
import {IMPORTED_TABLE_NAMES} from '@domain/csvImport/importHistory';
import {householdSelectionSchema} from '@domain/household/profile';
import {
  householdSummarySchema,
  SUMMARY_DIRECTIONS,
  summaryLinesSchema,
} from '@domain/household/summary';
import {insightEvidenceSchema, insightRefIdsSchema} from '@domain/insights/evidence';
import {INSIGHT_KINDS, INSIGHT_STATES} from '@domain/insights/insight';
import {currencySchema} from '@domain/money/currencySchema';
import {REPAIR_ISSUE_KINDS, REPAIR_ISSUE_STATUSES} from '@domain/repair/repairIssue';
import {PAY_WITH_TYPES} from '@domain/types';
import {z} from 'zod';

import {
  catalogKeySchema,
  countSchema,
  createJsonTextSchema,
  dateSchema,
  editTimestampSchema,
  entitySchema,
  idSchema,
  rateSchema,
  timestampSchema,
} from './fieldSchemas';
import {
  billSchema,
  expenseSchema,
  journalEntrySchema,
  moodEntrySchema,
  receiptSchema,
} from './journalRowSchemas';

const labelSchema = entitySchema.extend({name: z.string(), archived: z.boolean()});

const importedItemSchema: z.ZodType<ImportedItem> = z.object({
  id: idSchema,
  checksum: z.string(),
  moodEntryId: idSchema.nullish(),
  previousText: z.object({startIndex: z.int(), endIndex: z.int()}).optional(),
});

/** A schema accepts every row that the app can write, and none that a screen cannot display. */
export const ROW_SCHEMAS: {[Name in ArchivedTableName]: z.ZodType<ArchivedRows[Name]>} = {
  tombstones: z
    .object({tableName: z.enum(ENTITY_TABLE_NAMES), id: idSchema, deletedAt: editTimestampSchema})
    .refine(
      ({tableName, id}) => tableName !== 'categories' || id !== OTHER_CATEGORY_ID,
      `the category ${OTHER_CATEGORY_ID} cannot be deleted`,
    ),
  journalVersions: z.object({id: idSchema, updatedAt: editTimestampSchema}),
  // Most of an archive is expenses. Their schema is compiled on first use, not at launch.
  expenses: z.lazy(() => z.compile(expenseSchema)),
  bills: billSchema,
  journalEntries: journalEntrySchema,
  moodEntries: moodEntrySchema,
  receipts: receiptSchema,
  categories: labelSchema.extend({
    icon: catalogKeySchema,
    color: catalogKeySchema,
    isDefault: z.boolean(),
  }),
  spendingKinds: labelSchema,
  payWithSources: labelSchema.extend({normalizedName: z.string(), type: z.enum(PAY_WITH_TYPES)}),
  exchangeRates: entitySchema
    .extend({
      base: z.literal('USD'),
      currency: currencySchema,
      rate: rateSchema,
      fetchedAt: timestampSchema,
      manual: z.boolean(),
    })
    .refine(({id, currency}) => id === currency, 'id must equal currency'),
  householdProfiles: entitySchema.extend({
    senderId: householdSummarySchema.shape.senderId,
    displayName: z.string(),
    selection: createJsonTextSchema(householdSelectionSchema),
  }),
  householdSummaries: entitySchema.extend({
    ...householdSummarySchema.shape,
    direction: z.enum(SUMMARY_DIRECTIONS),
    lines: createJsonTextSchema(summaryLinesSchema),
  }),
  csvImports: entitySchema.extend({
    fileName: z.string(),
    expenseCount: countSchema,
    moodCount: countSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    createdAt: timestampSchema,
  }),
  csvImportBatches: entitySchema.extend({
    importId: idSchema,
    tableName: z.enum(IMPORTED_TABLE_NAMES),
    items: createJsonTextSchema(z.array(importedItemSchema)),
  }),
  insights: entitySchema.extend({
    kind: z.enum(INSIGHT_KINDS),
    refIds: createJsonTextSchema(insightRefIdsSchema),
    // Evidence is generated again from the journal, so it is never a reason to reject a backup.
    evidence: createJsonTextSchema(insightEvidenceSchema).nullable().catch(null),
    state: z.enum(INSIGHT_STATES),
    createdAt: timestampSchema,
  }),
  repairIssues: entitySchema.extend({
    kind: z.enum(REPAIR_ISSUE_KINDS),
    refIds: z.string(),
    status: z.enum(REPAIR_ISSUE_STATUSES),
  }),
};
