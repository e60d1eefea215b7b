export * from './SummaryStats';
