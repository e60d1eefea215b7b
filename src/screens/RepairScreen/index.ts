export * from './RepairScreen';
