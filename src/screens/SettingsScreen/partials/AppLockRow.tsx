import {ErrorText} from '@components/molecules/ErrorText';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {useToast} from '@components/organisms/Toast';
import {AppError} from '@domain/AppError';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useServices} from '@hooks/useServices';
import {useSettings} from '@hooks/useSettings';
import {useSubmit} from '@hooks/useSubmit';
import {useUpdateSettingsMutation} from '@store/endpoints/startupEndpoints';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';

/** Authenticates before the lock is switched on or off. */
export function AppLockRow() {
  const {t} = useTranslation();
  const {authenticator} = useServices();
  const {isAppLockEnabled} = useSettings();
  const showToast = useToast();
  const [updateSettings] = useUpdateSettingsMutation();

  const {submit, error} = useSubmit(async (shouldEnable: boolean) => {
    const result = await authenticator.authenticate(t('settings.appLock.confirmPrompt'));
    if (result === 'rejected') {
      return;
    }
    if (result === 'unavailable' && shouldEnable) {
      throw new AppError('passcodeRequired', 'The app lock requires a device passcode');
    }
    await updateSettings({isAppLockEnabled: shouldEnable}).unwrap();
    showToast({
      message: shouldEnable ? t('settings.appLock.enabled') : t('settings.appLock.disabled'),
    });
  });

  return (
    <>
      <SwitchRow
        icon={faLock}
        label={t('settings.appLock.title')}
        description={
          Platform.OS === 'android'
            ? t('settings.appLock.androidDescription')
            : t('settings.appLock.description')
        }
        isOn={isAppLockEnabled}
        onChange={submit}
      />
      {error && (
        <View style={styles.error}>
          <ErrorText
            message={
              error.code === 'passcodeRequired'
                ? t('settings.appLock.noPasscode')
                : t('common.writeError')
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: {paddingBottom: 12},
});
