export * from './BackupGroupRow';
export * from './backupGroups';
