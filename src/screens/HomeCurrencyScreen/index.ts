export * from './HomeCurrencyScreen';
