export * from './SummaryLineRow';
