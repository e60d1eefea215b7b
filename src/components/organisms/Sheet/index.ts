export * from './Sheet';
export {useSheetDiscardGuard} from './discardGuard';
