export * from './PayWithSourceSheet';
