export * from './PayWithSourcesScreen';
