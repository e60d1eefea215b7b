export * from './ChartCard';
