export * from './NavigationRow';
