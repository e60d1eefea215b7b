import {IconButton} from '@components/atoms/IconButton';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {CalendarDate} from '@domain/types';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useFormatter} from '@i18n/FormatterProvider';
import type {JournalDayDetails} from '@useCases/journal/loadJournalDay';
import {useTranslation} from 'react-i18next';

import {useJournalAutosave} from '../useJournalAutosave';
import {useJournalEntryActions} from '../useJournalEntryActions';
import {ConflictNotice} from './ConflictNotice';
import {DayChips} from './DayChips';
import {DayExpenses} from './DayExpenses';
import {JournalTextCard} from './JournalTextCard';

interface JournalEditorProps {
  day: JournalDayDetails;
  onOpenDate(date: CalendarDate): void;
}

export function JournalEditor({day, onOpenDate}: JournalEditorProps) {
  const {t} = useTranslation();
  const {formatDayTitle} = useFormatter();
  const autosave = useJournalAutosave(day.date, day.text);
  const {changeDate, requestDeletion} = useJournalEntryActions(day.date, autosave, onOpenDate);
  return (
    <StackScreenLayout
      title={formatDayTitle(day.date)}
      headerAction={
        day.text !== '' && (
          <IconButton
            icon={faTrashCan}
            color="destructive"
            accessibilityLabel={t('journal.entry.delete')}
            onPress={requestDeletion}
          />
        )
      }>
      <DayChips date={day.date} mood={day.mood} onChangeDate={changeDate} />
      <ConflictNotice date={day.date} hasConflict={day.hasConflict} />
      <JournalTextCard
        key={autosave.loadedText}
        initialText={autosave.loadedText}
        status={autosave.status}
        onChangeText={autosave.updateText}
        onRetry={autosave.flushText}
      />
      <DayExpenses day={day} />
    </StackScreenLayout>
  );
}
