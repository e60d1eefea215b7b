import {useHasOpenOverlay} from '@components/organisms/Overlay';
import {planReminders} from '@domain/reminders/planReminders';
import {formatReminder} from '@i18n/formatReminder';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReminderTarget} from '@services/ReminderScheduler';
import {useListBillsQuery} from '@store/endpoints/billEndpoints';
import {useLoadNotificationPermissionQuery} from '@store/endpoints/reminderEndpoints';
import {useCallback, useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppStateListener} from './useAppStateListener';
import {useServices} from './useServices';
import {useSettings} from './useSettings';

function useReminderSchedule(): void {
  const {t} = useTranslation();
  const {reminderScheduler, clock} = useServices();
  const {dailyReminderTime, areBillRemindersEnabled, isAppLockEnabled} = useSettings();
  const {data: bills} = useListBillsQuery();
  const {data: permission, refetch: reloadPermission} = useLoadNotificationPermissionQuery();

  const scheduleReminders = useCallback(() => {
    // A denied permission still schedules, so reminders appear as soon as the user allows them.
    if (!bills || !permission) {
      return;
    }
    const plan = planReminders(bills, {dailyReminderTime, areBillRemindersEnabled}, clock.now());
    const reminders = plan.map(reminder => formatReminder(reminder, t, isAppLockEnabled));
    // The next change or return to the foreground tries again.
    reminderScheduler
      .replaceReminders(reminders, t('reminders.channelName'))
      .catch(() => undefined);
  }, [
    areBillRemindersEnabled,
    bills,
    clock,
    dailyReminderTime,
    isAppLockEnabled,
    permission,
    reminderScheduler,
    t,
  ]);

  useEffect(scheduleReminders, [scheduleReminders]);

  // The permission and the time zone can both change while the app is in the background.
  useAppStateListener(appState => {
    if (appState === 'active') {
      reloadPermission();
      scheduleReminders();
    }
  });
}

function useReminderPresses(): void {
  const {reminderScheduler} = useServices();
  const {onboardingDone} = useSettings();
  const navigation = useNavigation();
  const hasOpenOverlay = useHasOpenOverlay();

  // A bill opens above any form. Returning to a tab passes through the form's discard guard,
  // and is skipped while a sheet is open, because closing its screen would lose its input.
  const openTarget = useEffectEvent((target: ReminderTarget) => {
    if (target.screen === 'bill') {
      navigation.dispatch(StackActions.push('BillDetail', {billId: target.billId}));
    } else if (!hasOpenOverlay) {
      const screen = target.screen === 'bills' ? 'Bills' : 'Today';
      navigation.navigate('Main', {screen: 'Tabs', params: {screen}}, {pop: true});
    }
  });

  useEffect(
    () =>
      onboardingDone
        ? reminderScheduler.subscribeToPresses(target => openTarget(target))
        : undefined,
    [onboardingDone, reminderScheduler],
  );
}

/** Keeps the pending notifications in step with the data, and opens the target of a pressed one. */
export function useReminders(): void {
  useReminderSchedule();
  useReminderPresses();
}
