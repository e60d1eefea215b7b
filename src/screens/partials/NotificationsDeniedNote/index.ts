export * from './NotificationsDeniedNote';
