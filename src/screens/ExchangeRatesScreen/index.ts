export * from './ExchangeRatesScreen';
