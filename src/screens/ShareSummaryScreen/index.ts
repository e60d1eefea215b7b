export * from './ShareSummaryScreen';
