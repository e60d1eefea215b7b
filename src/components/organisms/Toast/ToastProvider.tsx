import {notificationAsync, NotificationFeedbackType} from 'expo-haptics';
import {createContext, type PropsWithChildren, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {Toast, type ToastProps} from './Toast';

const MESSAGE_DURATION_MS = 2500;
/** How long an action such as Undo stays available. */
export const TOAST_ACTION_DURATION_MS = 7000;

const ToastContext = createContext<(toast: ToastProps) => void>(() => {
  throw new Error('useToast requires a ToastProvider');
});

const FooterHeightContext = createContext<(footerHeight: number) => void>(() => {});

export function ToastProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const feedbackType =
      toast.tone === 'error' ? NotificationFeedbackType.Error : NotificationFeedbackType.Success;
    // A device without a vibration motor rejects.
    notificationAsync(feedbackType).catch(() => undefined);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? TOAST_ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
      {toast && (
        <Toast
          {...toast}
          footerHeight={footerHeight}
          action={toast.action && {...toast.action, onPress: runAction}}
        />
      )}
    </ToastContext>
  );
}

/** Returns the function that shows a toast, with a haptic. A new toast replaces the current one. */
export function useToast() {
  return useContext(ToastContext);
}

/** Keeps toasts above a footer of `footerHeight`. Zero leaves their position as it is. */
export function useToastClearance(footerHeight: number): void {
  const setFooterHeight = useContext(FooterHeightContext);
  useEffect(() => {
    if (footerHeight === 0) {
      return undefined;
    }
    setFooterHeight(footerHeight);
    return () => setFooterHeight(0);
  }, [footerHeight, setFooterHeight]);
}
