import {QueryStatus} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {useFormatter} from '@i18n/FormatterProvider';
import type {RootScreenProps} from '@navigation/types';
import {useLoadJournalDayQuery} from '@store/endpoints/journalEndpoints';

import {JournalEditor} from './partials/JournalEditor';

export function JournalEntryScreen({route, navigation}: RootScreenProps<'JournalEntry'>) {
  const {date} = route.params;
  const {formatDayTitle} = useFormatter();
  const query = useLoadJournalDayQuery(date);

  if (!query.currentData) {
    return (
      <StackScreenLayout title={formatDayTitle(date)}>
        <QueryStatus query={query} skeleton={{cardHeights: [36, 240], rowCount: 2}} />
      </StackScreenLayout>
    );
  }
  return (
    <JournalEditor
      key={date}
      day={query.currentData}
      onOpenDate={newDate => navigation.setParams({date: newDate})}
    />
  );
}
