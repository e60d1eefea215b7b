export * from './ExpenseRow';
