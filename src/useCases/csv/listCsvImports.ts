import type {CsvImport} from '@domain/csvImport/importHistory';
import type {Services} from '@services/Services';

export function listCsvImports({repository}: Services): Promise<CsvImport[]> {
  return repository.imports.listNewestFirst();
}
