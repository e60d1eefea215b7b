export * from './AppLogo';
