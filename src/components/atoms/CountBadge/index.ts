export * from './CountBadge';
