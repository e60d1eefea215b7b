export * from './DataSyncScreen';
