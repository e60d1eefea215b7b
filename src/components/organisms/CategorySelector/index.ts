export * from './CategorySelector';
