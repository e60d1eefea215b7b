export * from './MoodGrid';
