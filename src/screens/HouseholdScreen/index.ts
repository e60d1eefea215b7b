export * from './HouseholdScreen';
