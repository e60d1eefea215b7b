export * from './AmountInputCard';
