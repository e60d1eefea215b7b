import {useDiscardConfirmation} from '@components/organisms/Dialog';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

/**
 * Asks before the screen closes while `hasUnsavedChanges`, by button, gesture or Android back.
 * The returned `closeForm` closes it without asking, as after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (isClosing.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function closeForm() {
    // A second call, from a double tap, would also close the screen below.
    if (!isClosing.current) {
      isClosing.current = true;
      navigation.goBack();
    }
  }

  return {closeForm};
}
