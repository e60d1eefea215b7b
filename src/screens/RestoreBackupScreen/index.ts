export * from './RestoreBackupScreen';
