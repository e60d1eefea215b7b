export * from './MoodChip';
