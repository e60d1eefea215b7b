export * from './BillsScreen';
