export * from './InsightsScreen';
