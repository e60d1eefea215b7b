import {toCalendarDate} from '@domain/dates/calendarDate';
import type {CalendarDate} from '@domain/types';
import {createAction, createReducer} from '@reduxjs/toolkit';
import type {DeviceLocale} from '@services/DeviceLocale';
import type {Services} from '@services/Services';

interface DeviceState {
  today: CalendarDate;
  locale: DeviceLocale;
}

export const updateDeviceState = createAction<DeviceState>('device/update');

export function readDeviceState(
  services: Pick<Services, 'clock' | 'getDeviceLocale'>,
): DeviceState {
  return {today: toCalendarDate(services.clock.now()), locale: services.getDeviceLocale()};
}

export function createDeviceReducer(services: Services) {
  return createReducer(readDeviceState(services), builder =>
    builder.addCase(updateDeviceState, (state, {payload}) => {
      state.today = payload.today;
      // Assigning by field keeps the identity of an unchanged locale, so nothing renders again.
      Object.assign(state.locale, payload.locale);
    }),
  );
}
