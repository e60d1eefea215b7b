export * from './InboxButton';
