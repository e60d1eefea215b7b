export * from './UnconvertedNote';
