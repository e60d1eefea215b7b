import {useConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import type {CsvImport} from '@domain/csvImport/importHistory';
import {useLongOperation} from '@hooks/useLongOperation';
import {useUndoCsvImportMutation} from '@store/endpoints/csvEndpoints';
import {useTranslation} from 'react-i18next';

export function useImportUndo(onUndone: () => void) {
  const {t} = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const [undoCsvImport] = useUndoCsvImportMutation();

  const undoing = useLongOperation(async (reportProgress, importId: string) => {
    const {keptCount} = await undoCsvImport({importId, reportProgress}).unwrap();
    onUndone();
    showToast({
      message: keptCount > 0 ? t('csv.undo.doneWithKept', {count: keptCount}) : t('csv.undo.done'),
    });
  });

  async function requestUndo({id, fileName}: CsvImport) {
    const isConfirmed = await requestConfirmation({
      title: t('csv.undo.title'),
      message: t('csv.undo.message', {fileName}),
      confirmLabel: t('csv.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await undoing.start(id);
    }
  }

  return {undoing, requestUndo};
}
