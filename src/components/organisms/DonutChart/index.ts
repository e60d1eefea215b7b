export * from './DonutChart';
