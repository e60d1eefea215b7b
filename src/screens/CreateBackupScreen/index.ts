export * from './CreateBackupScreen';
