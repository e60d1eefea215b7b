export * from './ButtonPair';
