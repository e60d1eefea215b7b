import {faArrowRightArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowRightArrowLeft';
import {faBagShopping} from '@fortawesome/free-solid-svg-icons/faBagShopping';
import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {faInbox} from '@fortawesome/free-solid-svg-icons/faInbox';
import {faPeopleRoof} from '@fortawesome/free-solid-svg-icons/faPeopleRoof';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';

/** What the user logs. */
export const RECORD_GROUPS = [
  {name: 'expenses', tableNames: ['expenses'], icon: faBagShopping, color: 'green'},
  {name: 'moods', tableNames: ['moodEntries'], icon: faFaceSmile, color: 'amber'},
  {name: 'journal', tableNames: ['journalEntries'], icon: faBookOpen, color: 'indigo'},
  {name: 'bills', tableNames: ['bills'], icon: faFileInvoice, color: 'purple'},
  {name: 'photos', tableNames: ['receipts'], icon: faReceipt, color: 'teal'},
] as const;

/** Every entity table, under the name that the user knows it by. */
export const BACKUP_GROUPS = [
  ...RECORD_GROUPS,
  {
    name: 'labels',
    tableNames: ['categories', 'spendingKinds', 'payWithSources'],
    icon: faTags,
    color: 'pink',
  },
  {name: 'rates', tableNames: ['exchangeRates'], icon: faArrowRightArrowLeft, color: 'cyan'},
  {
    name: 'household',
    tableNames: ['householdProfiles', 'householdSummaries'],
    icon: faPeopleRoof,
    color: 'orange',
  },
  {
    name: 'history',
    tableNames: ['insights', 'repairIssues', 'csvImports', 'csvImportBatches'],
    icon: faInbox,
    color: 'slate',
  },
] as const;

export type BackupGroup = (typeof BACKUP_GROUPS)[number];
