import {Callout} from '@components/molecules/Callout';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {useNotificationPermission} from '@hooks/useNotificationPermission';
import {useServices} from '@hooks/useServices';
import {useTranslation} from 'react-i18next';

/** Links to the system settings. Renders nothing unless the user has refused notifications. */
export function NotificationsDeniedNote() {
  const {t} = useTranslation();
  const {openSystemSettings} = useServices();
  const {isDenied} = useNotificationPermission();
  return isDenied ? (
    <Callout
      tone="notice"
      icon={faBellSlash}
      message={t('reminders.denied.message')}
      action={{label: t('reminders.denied.openSettings'), onPress: openSystemSettings}}
    />
  ) : null;
}
