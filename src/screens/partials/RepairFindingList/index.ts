export * from './RepairFindingList';
