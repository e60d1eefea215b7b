import {useServices} from '@hooks/useServices';
import {useSettings} from '@hooks/useSettings';
import {useTheme} from '@theme/ThemeProvider';
import {type PropsWithChildren, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {LockScreen} from './partials/LockScreen';
import {useAppLock} from './useAppLock';

/** Covers `children` while the app is locked. They stay mounted, so no input is lost. */
export function AppLockGate({children}: PropsWithChildren) {
  const {colors} = useTheme();
  const {authenticator} = useServices();
  const {isAppLockEnabled} = useSettings();
  const {isLocked, isCovered, requestUnlock} = useAppLock(isAppLockEnabled);

  useEffect(() => {
    // Android rejects without an activity. A new activity mounts this component again.
    authenticator.setAppSwitcherProtection(isAppLockEnabled).catch(() => undefined);
  }, [authenticator, isAppLockEnabled]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.coveredContent]}>
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, {backgroundColor: colors.brand}]}>
          {isLocked && <LockScreen onUnlock={requestUnlock} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  coveredContent: {pointerEvents: 'none'},
});
