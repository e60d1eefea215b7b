import type {CalendarDate} from '@domain/types';
import type {DeviceLocale} from '@services/DeviceLocale';
import type {RootState} from '@store/createAppStore';
import {readDeviceState, updateDeviceState} from '@store/deviceSlice';
import {endOfDay} from 'date-fns/endOfDay';
import {useCallback, useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useAppStateListener} from './useAppStateListener';
import {useServices} from './useServices';

export function useToday(): CalendarDate {
  return useSelector((state: RootState) => state.device.today);
}

export function useDeviceLocale(): DeviceLocale {
  return useSelector((state: RootState) => state.device.locale);
}

/** Reads the date and the locale again at midnight and whenever the app returns to the foreground. */
export function useDeviceStateRefresh(): void {
  const services = useServices();
  const dispatch = useDispatch();
  const midnightTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const refreshDeviceState = useCallback(
    function refreshAndReschedule() {
      dispatch(updateDeviceState(readDeviceState(services)));
      const now = services.clock.now();
      clearTimeout(midnightTimer.current);
      midnightTimer.current = setTimeout(
        refreshAndReschedule,
        endOfDay(now).getTime() - now.getTime() + 1,
      );
    },
    [dispatch, services],
  );

  useEffect(() => {
    refreshDeviceState();
    return () => clearTimeout(midnightTimer.current);
  }, [refreshDeviceState]);

  useAppStateListener(appState => {
    if (appState === 'active') {
      refreshDeviceState();
    }
  });
}
