export * from './ExpenseListItem';
