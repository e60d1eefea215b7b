import {CsvExportScreen} from '@screens/CsvExportScreen';
import {CsvImportScreen} from '@screens/CsvImportScreen';

import type {ScreenMap} from '../types';

export type CsvRouteParams = {
  CsvImport: undefined;
  CsvExport: undefined;
};

export const CSV_SCREENS: ScreenMap<CsvRouteParams> = {
  CsvImport: CsvImportScreen,
  CsvExport: CsvExportScreen,
};
