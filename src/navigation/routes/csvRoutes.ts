import type {ScreenMap} from '../types';

export type CsvRouteParams = {
  CsvImport: undefined;
  CsvExport: undefined;
};

export const CSV_SCREENS: ScreenMap<CsvRouteParams> = {};
