import {type ClockReading, isLockRequired} from '@domain/appLock';
import {useAppStateListener} from '@hooks/useAppStateListener';
import {useServices} from '@hooks/useServices';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

/**
 * Locks at launch and after the timeout in the background. The system prompt changes AppState
 * too: to `inactive` on iOS, and to `background` for the Android passcode screen.
 */
export function useAppLock(isEnabled: boolean) {
  const {t} = useTranslation();
  const {authenticator, clock} = useServices();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  const isPrompting = useRef(false);
  const backgroundStart = useRef<{clockReading: ClockReading; wasPrompting: boolean}>(null);

  function readClocks(): ClockReading {
    return {wallTimeMs: clock.now().getTime(), monotonicTimeMs: performance.now()};
  }

  async function requestUnlock() {
    if (isPrompting.current) {
      return;
    }
    isPrompting.current = true;
    const result = await authenticator
      .authenticate(t('settings.appLock.unlockPrompt'))
      .catch(() => 'rejected');
    isPrompting.current = false;
    // `unavailable` unlocks: on a device without a passcode the owner could never pass the prompt.
    setIsLocked(result === 'rejected');
  }

  function handleBackground() {
    backgroundStart.current ??= {clockReading: readClocks(), wasPrompting: isPrompting.current};
    setIsInBackground(true);
  }

  function handleForeground() {
    if (!backgroundStart.current) {
      return;
    }
    const {clockReading, wasPrompting} = backgroundStart.current;
    const hasTimedOut = isLockRequired(clockReading, readClocks());
    backgroundStart.current = null;
    setIsInBackground(false);
    if (hasTimedOut) {
      setIsLocked(true);
    }
    // Prompting on the return from a cancelled prompt would loop.
    if ((isLocked || hasTimedOut) && !wasPrompting) {
      requestUnlock();
    }
  }

  useAppStateListener(appState => {
    if (appState === 'background' && isEnabled) {
      handleBackground();
    } else if (appState === 'active') {
      handleForeground();
    }
  });

  const handleLaunch = useEffectEvent(() => {
    if (isLocked) {
      requestUnlock();
    }
  });
  useEffect(() => handleLaunch(), []);

  // Covering in the background keeps the content out of the first frame after a return.
  return {isLocked, isCovered: isLocked || isInBackground, requestUnlock};
}
