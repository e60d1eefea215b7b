export * from './ExpenseFormScreen';
