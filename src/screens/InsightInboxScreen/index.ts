export * from './InsightInboxScreen';
