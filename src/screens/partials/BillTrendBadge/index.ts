export * from './BillTrendBadge';
