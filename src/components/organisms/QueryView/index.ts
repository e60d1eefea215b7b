export * from './QueryView';
