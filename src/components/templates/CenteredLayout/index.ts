export * from './CenteredLayout';
