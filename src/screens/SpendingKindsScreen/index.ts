export * from './SpendingKindsScreen';
