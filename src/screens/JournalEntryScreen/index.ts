export * from './JournalEntryScreen';
