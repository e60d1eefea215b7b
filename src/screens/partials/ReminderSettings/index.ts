export * from './ReminderSettings';
