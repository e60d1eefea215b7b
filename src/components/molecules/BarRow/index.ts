export * from './BarRow';
