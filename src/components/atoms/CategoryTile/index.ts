export * from './CategoryTile';
