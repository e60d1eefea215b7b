export * from './PhotoSourceButtons';
