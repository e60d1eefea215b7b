export * from './ScanReceiptScreen';
