export * from './TabScreenLayout';
