import {useEffect, useEffectEvent} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

/** Calls `listener` when the app moves between the foreground and the background. */
export function useAppStateListener(listener: (appState: AppStateStatus) => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => notifyListener(appState));
    return () => subscription.remove();
  }, []);
}
