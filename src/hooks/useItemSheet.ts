import {useState} from 'react';

import {useVisibility} from './useVisibility';

/** The state of a sheet that edits one item. The item is kept while the sheet slides out. */
export function useItemSheet<Item>() {
  const {isVisible, show, hide} = useVisibility();
  const [item, setItem] = useState<Item>();

  function showItem(selectedItem?: Item) {
    setItem(selectedItem);
    show();
  }

  return {item, isVisible, showItem, hide};
}
