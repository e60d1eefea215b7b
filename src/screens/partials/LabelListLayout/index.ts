export * from './LabelListLayout';
