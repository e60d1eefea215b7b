import {useToast} from '@components/organisms/Toast';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns a function that runs a one-tap write, and offers Retry in a toast when it rejects. */
export function useWriteRunner() {
  const {t} = useTranslation();
  const showToast = useToast();

  return useCallback(
    async function runWrite(write: () => Promise<unknown>): Promise<void> {
      try {
        await write();
      } catch {
        showToast({
          tone: 'error',
          message: t('common.writeError'),
          action: {label: t('common.retry'), onPress: () => runWrite(write)},
        });
      }
    },
    [showToast, t],
  );
}
