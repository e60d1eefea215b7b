import {AppLogo} from '@components/atoms/AppLogo';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {SPACING} from '@constants/layout';
import {faLockOpen} from '@fortawesome/free-solid-svg-icons/faLockOpen';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, Platform, StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

export function LockScreen({onUnlock}: {onUnlock(): void}) {
  const {t} = useTranslation();

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    // The newest listener runs first, so no covered screen or sheet receives the press.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <SafeAreaView
      role="dialog"
      aria-modal
      aria-label={t('settings.appLock.title')}
      style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={styles.content}>
        <AppLogo size={96} />
        <AppText
          role="heading"
          variant="tabTitle"
          color="onBrand"
          align="center"
          style={styles.title}>
          {t('settings.appLock.lockedTitle')}
        </AppText>
        <AppText color="onBrandMuted" align="center">
          {t('settings.appLock.lockedMessage')}
        </AppText>
      </View>
      <Button icon={faLockOpen} label={t('settings.appLock.unlock')} onPress={onUnlock} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, padding: SPACING.gutter},
  content: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8},
  title: {marginTop: 16},
});
