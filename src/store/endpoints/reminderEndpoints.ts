import {
  loadNotificationPermission,
  requestNotificationPermission,
} from '@useCases/reminders/notificationPermission';

import {api, createQueryFn} from '../api';

export const {useLoadNotificationPermissionQuery, useRequestNotificationPermissionMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      // Onboarding asks for the permission and then writes the settings, which reloads it.
      loadNotificationPermission: build.query({
        queryFn: createQueryFn(loadNotificationPermission),
        providesTags: ['Settings'],
      }),
      requestNotificationPermission: build.mutation({
        queryFn: createQueryFn(requestNotificationPermission),
        invalidatesTags: ['Settings'],
      }),
    }),
  });
