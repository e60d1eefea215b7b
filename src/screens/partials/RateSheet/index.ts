export * from './RateSheet';
