export * from './MoodFace';
