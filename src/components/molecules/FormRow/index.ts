export * from './FormRow';
