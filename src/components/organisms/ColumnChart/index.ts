export * from './ColumnChart';
