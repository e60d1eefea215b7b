import {
  createDefaultChoices,
  type CsvPreview,
  type ImportChoices,
} from '@domain/csvImport/importPlan';
import {MAX_CSV_BYTE_COUNT} from '@domain/csvImport/limits';
import type {CsvReadOptions} from '@domain/csvImport/types';
import {useLabels} from '@hooks/useLabels';
import {useLongOperation} from '@hooks/useLongOperation';
import {useServices} from '@hooks/useServices';
import {useSubmit} from '@hooks/useSubmit';
import type {PickedFile} from '@services/FileTransfer';
import {useCsvPreviewer} from '@store/endpoints/csvEndpoints';
import {useState} from 'react';

/** A file that has been read and not yet imported. */
export interface CsvDraft extends CsvPreview {
  file: PickedFile;
  options: CsvReadOptions;
  /** Null while `plan` is. */
  choices: ImportChoices | null;
  hasUserInput: boolean;
}

export function useCsvDraft() {
  const {fileTransfer} = useServices();
  const {categories, kinds} = useLabels();
  const previewCsv = useCsvPreviewer();
  const [draft, setDraft] = useState<CsvDraft | null>(null);

  const reading = useLongOperation(
    async (reportProgress, file: PickedFile, options: CsvReadOptions) => {
      setDraft(null);
      const preview = await previewCsv({
        file,
        options,
        translatedLabels: {categories, kinds},
        reportProgress,
      });
      setDraft({
        ...preview,
        file,
        options,
        choices: preview.plan && createDefaultChoices(preview.plan),
        hasUserInput: Object.keys(options).length > 0,
      });
    },
  );

  const picking = useSubmit(async () => {
    setDraft(null);
    const file = await fileTransfer.pickFile(MAX_CSV_BYTE_COUNT);
    if (file) {
      await reading.start(file, {});
    }
  });

  function changeChoices(changes: Partial<ImportChoices>) {
    setDraft(current =>
      current?.choices
        ? {...current, choices: {...current.choices, ...changes}, hasUserInput: true}
        : current,
    );
  }

  return {
    draft,
    reading,
    readError: picking.error ?? reading.error,
    pickFile: picking.submit,
    changeChoices,
    discardDraft: () => setDraft(null),
  };
}
