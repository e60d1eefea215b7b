import {type Confirmation, useConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import {useTranslation} from 'react-i18next';

import {useWriteRunner} from './useWriteRunner';

interface UndoableWrite<Result> {
  /** Asked before the write. */
  confirmation?: Confirmation;
  write(): Promise<Result>;
  onWritten?(): void;
  /** The text of the toast that offers Undo. */
  message: string;
  undo(result: Result): Promise<unknown>;
}

/** Returns a function that shows `message` in a toast whose Undo runs `undo`. */
export function useUndoToast() {
  const {t} = useTranslation();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  return (message: string, undo: () => Promise<unknown>) =>
    showToast({message, action: {label: t('common.undo'), onPress: () => runWrite(undo)}});
}

/** Like useWriteRunner, for a write that offers Undo. */
export function useUndoableWrite() {
  const requestConfirmation = useConfirmation();
  const runWrite = useWriteRunner();
  const showUndoToast = useUndoToast();

  return async <Result>({confirmation, write, onWritten, message, undo}: UndoableWrite<Result>) => {
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    await runWrite(async () => {
      const result = await write();
      onWritten?.();
      showUndoToast(message, () => undo(result));
    });
  };
}
