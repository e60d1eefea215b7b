import {
  useLoadNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '@store/endpoints/reminderEndpoints';

/** `useReminders` reloads the permission whenever the app returns to the foreground. */
export function useNotificationPermission() {
  const {data: permission} = useLoadNotificationPermissionQuery();
  const [requestPermission] = useRequestNotificationPermissionMutation();

  /** Shows the system prompt unless the user has already answered it. */
  function requestIfUndetermined(): void {
    if (permission === 'undetermined') {
      requestPermission();
    }
  }

  return {isDenied: permission === 'denied', requestIfUndetermined};
}
