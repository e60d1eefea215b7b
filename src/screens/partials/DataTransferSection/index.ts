export * from './DataTransferSection';
