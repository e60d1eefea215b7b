export * from './ExpenseListScreen';
