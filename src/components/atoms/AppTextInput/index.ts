export * from './AppTextInput';
