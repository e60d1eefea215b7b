export * from './ExpenseTotalCard';
