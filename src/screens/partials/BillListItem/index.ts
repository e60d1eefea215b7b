export * from './BillListItem';
