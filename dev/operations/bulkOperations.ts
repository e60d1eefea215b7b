import {ignoreProgress} from '@domain/progress';
import {undoCsvImport} from '@useCases/csv/undoCsvImport';
import {changeHomeCurrency} from '@useCases/settings/changeHomeCurrency';
import {deleteAllData} from '@useCases/settings/deleteAllData';

import {importCsvFile} from './importCsvFile';
import type {Operation} from './Operation';
import {addTextFile} from './operationInputs';

/** The writes that visit every row of the journal or of `csvText`. Run each once on a journal. */
export function createBulkOperations(csvText: string): Record<string, Operation> {
  return {
    async importCsv({services}) {
      await deleteAllData(services);
      const file = await addTextFile(services, csvText);
      return () => importCsvFile(services, file);
    },
    async undoCsvImport({services}) {
      await deleteAllData(services);
      const {id} = await importCsvFile(services, await addTextFile(services, csvText));
      return () => undoCsvImport(services, {importId: id, reportProgress: ignoreProgress});
    },
    changeHomeCurrency:
      ({services}) =>
      () =>
        changeHomeCurrency(services, {homeCurrency: 'EUR'}),
    deleteAllData:
      ({services}) =>
      () =>
        deleteAllData(services),
  };
}
