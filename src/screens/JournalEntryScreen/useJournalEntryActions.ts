import {useConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import type {CalendarDate} from '@domain/types';
import {useUndoableWrite} from '@hooks/useUndoableWrite';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {
  useDeleteJournalEntryMutation,
  useMoveJournalEntryMutation,
  useRestoreJournalTextMutation,
} from '@store/endpoints/journalEndpoints';
import {useTranslation} from 'react-i18next';

import type {JournalAutosave} from './useJournalAutosave';

export function useJournalEntryActions(
  date: CalendarDate,
  {flushText, getText}: JournalAutosave,
  onOpenDate: (date: CalendarDate) => void,
) {
  const {t} = useTranslation();
  const {formatRecentDate} = useFormatter();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  const runUndoableWrite = useUndoableWrite();
  const [moveEntry] = useMoveJournalEntryMutation();
  const [deleteEntry] = useDeleteJournalEntryMutation();
  const [restoreText] = useRestoreJournalTextMutation();

  /** Opens `targetDate`. Text that is already written moves there, after a confirmation. */
  async function changeDate(targetDate: CalendarDate) {
    if (targetDate === date || !(await flushText())) {
      return;
    }
    if (getText().trim() === '') {
      onOpenDate(targetDate);
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('journal.entry.moveDialog.title', {date: formatRecentDate(targetDate, 'dayMonth')}),
      message: t('journal.entry.moveDialog.message'),
      confirmLabel: t('journal.entry.moveDialog.confirm'),
    });
    if (isConfirmed) {
      await runWrite(async () => {
        await moveEntry({sourceDate: date, targetDate}).unwrap();
        showToast({message: t('journal.entry.moved')});
        onOpenDate(targetDate);
      });
    }
  }

  async function requestDeletion() {
    if (await flushText()) {
      await runUndoableWrite({
        confirmation: {
          title: t('journal.entry.deleteDialog.title'),
          message: t('journal.entry.deleteDialog.message'),
          confirmLabel: t('common.delete'),
          isDestructive: true,
        },
        write: () => deleteEntry(date).unwrap(),
        onWritten: navigation.goBack,
        message: t('journal.entry.deleted'),
        undo: () => restoreText({date, text: getText()}).unwrap(),
      });
    }
  }

  return {changeDate, requestDeletion};
}
