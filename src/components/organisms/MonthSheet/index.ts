export * from './MonthSheet';
