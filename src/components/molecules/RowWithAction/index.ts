export * from './RowWithAction';
