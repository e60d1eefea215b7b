export * from './HouseholdSelectionScreen';
