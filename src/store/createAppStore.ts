import {configureStore} from '@reduxjs/toolkit';
import type {Services} from '@services/Services';

import {api} from './api';
import {createDeviceReducer} from './deviceSlice';
import {settingsSlice} from './settingsSlice';

export function createAppStore(services: Services) {
  return configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      device: createDeviceReducer(services),
      settings: settingsSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Long operations take progress callbacks and thousands of rows as arguments.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
    devTools: false,
  });
}

export type RootState = ReturnType<ReturnType<typeof createAppStore>['getState']>;
