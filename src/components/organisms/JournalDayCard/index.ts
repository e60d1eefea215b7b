export * from './JournalDayCard';
