import {useDiscardConfirmation} from '@components/organisms/Dialog';
import {mergeJournalTexts} from '@domain/journal/mergeJournalTexts';
import type {CalendarDate} from '@domain/types';
import {useAppStateListener} from '@hooks/useAppStateListener';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useSaveJournalTextMutation} from '@store/endpoints/journalEndpoints';
import {useEffect, useRef, useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';

const AUTOSAVE_DELAY_MS = 600;
const MAX_AUTOSAVE_DELAY_MS = 3000;

export type AutosaveStatus = 'unchanged' | 'unsaved' | 'saved' | 'error';
export type JournalAutosave = ReturnType<typeof useJournalAutosave>;

/** Saves the text after a pause in typing, when the app loses the foreground, and before leaving. */
export function useJournalAutosave(date: CalendarDate, storedText: string) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [saveJournalText] = useSaveJournalTextMutation();
  const [status, setStatus] = useState<AutosaveStatus>('unchanged');
  const currentText = useRef(storedText);
  const ownTexts = useRef(new Set([storedText]));
  const [loadedText, setLoadedText] = useState(storedText);
  const hasUnsavedText = useRef(false);

  /** Resolves to false when the write is rejected. */
  async function flushText(): Promise<boolean> {
    if (!hasUnsavedText.current) {
      return true;
    }
    const text = currentText.current;
    ownTexts.current.add(text);
    const {error} = await saveJournalText({date, text});
    if (error) {
      setStatus('error');
    } else if (text === currentText.current) {
      hasUnsavedText.current = false;
      setStatus('saved');
    }
    return !error;
  }

  const scheduleSave = useDebouncedCallback(flushText, AUTOSAVE_DELAY_MS, {
    maxWait: MAX_AUTOSAVE_DELAY_MS,
  });

  function updateText(text: string) {
    currentText.current = text;
    hasUnsavedText.current = true;
    setStatus('unsaved');
    scheduleSave();
  }

  // Undo can restore text while the editor is open. The next save must not overwrite it.
  useEffect(() => {
    if (!ownTexts.current.has(storedText)) {
      currentText.current = mergeJournalTexts(currentText.current, storedText);
      setLoadedText(currentText.current);
    }
  }, [storedText]);

  useAppStateListener(flushText);

  usePreventRemove(status === 'unsaved' || status === 'error', async ({data}) => {
    if ((await flushText()) || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {loadedText, status, updateText, flushText, getText: () => currentText.current};
}
