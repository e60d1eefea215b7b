export * from './BillDetailScreen';
