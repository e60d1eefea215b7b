export * from './ReceiptImage';
