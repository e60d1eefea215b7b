export * from './ExpenseHistory';
