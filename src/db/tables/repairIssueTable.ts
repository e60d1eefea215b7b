import type {RepairIssue} from '@domain/repair/repairIssue';

import {defineTable} from './defineTable';

export const repairIssueTable = defineTable<RepairIssue>({
  name: 'repairIssues',
  columns: ['kind', 'refIds', 'status'],
});
