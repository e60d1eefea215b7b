export * from './SelectionGrid';
