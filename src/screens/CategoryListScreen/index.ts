export * from './CategoryListScreen';
