export * from './MoodSheet';
