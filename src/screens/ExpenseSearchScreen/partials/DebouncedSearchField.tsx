import {SearchField} from '@components/molecules/SearchField';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebouncedCallback} from 'use-debounce';

const SEARCH_DELAY_MS = 200;

interface DebouncedSearchFieldProps {
  autoFocus: boolean;
  onSearch(searchText: string): void;
}

/** Holds the typed text itself, so a keystroke does not render the list. */
export function DebouncedSearchField({autoFocus, onSearch}: DebouncedSearchFieldProps) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  function changeText(newText: string) {
    setText(newText);
    scheduleSearch(newText.trim());
  }

  return (
    <SearchField
      label={t('history.searchLabel')}
      autoFocus={autoFocus}
      value={text}
      onChangeText={changeText}
    />
  );
}
