import type {JournalExcerpt} from '@domain/journal/journalDay';
import type {Services} from '@services/Services';

const MAX_RESULT_COUNT = 50;

/** Returns the latest entries that contain `searchText`, including days without an expense. */
export function searchJournal(
  {repository}: Services,
  searchText: string,
): Promise<JournalExcerpt[]> {
  return repository.journalEntries.searchExcerpts(searchText, MAX_RESULT_COUNT);
}
