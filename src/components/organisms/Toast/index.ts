export {
  TOAST_ACTION_DURATION_MS,
  ToastProvider,
  useToast,
  useToastClearance,
} from './ToastProvider';
