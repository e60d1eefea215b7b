import {INITIAL_SETTINGS} from '@domain/settings';
import {createSlice} from '@reduxjs/toolkit';

import {startupApi} from './endpoints/startupEndpoints';

/** Mirrors the stored settings, so that components read them without a loading state. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_SETTINGS,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      startupApi.endpoints.loadSettings.matchFulfilled,
      (_state, action) => action.payload,
    ),
});
