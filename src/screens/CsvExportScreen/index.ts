export * from './CsvExportScreen';
