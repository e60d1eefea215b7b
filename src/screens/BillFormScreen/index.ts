export * from './BillFormScreen';
