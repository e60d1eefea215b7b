export * from './CurrencyTile';
