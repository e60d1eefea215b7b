export * from './DeleteDataScreen';
