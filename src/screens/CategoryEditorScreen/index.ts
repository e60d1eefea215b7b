export * from './CategoryEditorScreen';
