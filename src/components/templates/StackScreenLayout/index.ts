export * from './StackScreenLayout';
