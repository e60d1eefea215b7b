export * from './CsvImportScreen';
