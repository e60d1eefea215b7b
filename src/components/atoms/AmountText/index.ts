export * from './AmountText';
