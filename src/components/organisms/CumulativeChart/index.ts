export * from './CumulativeChart';
