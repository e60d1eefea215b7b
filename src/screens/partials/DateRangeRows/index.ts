export * from './DateRangeRows';
