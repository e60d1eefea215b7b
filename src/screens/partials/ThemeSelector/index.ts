export * from './ThemeSelector';
