export * from './ExpenseSearchScreen';
