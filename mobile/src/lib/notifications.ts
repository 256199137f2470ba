import { notificationPageSchema, type NotificationPage } from '@askyonder/core';
import { api } from './api';
import type { HttpRequest } from './http';
import { byCursor, type Cursor } from './pagedList';

export const notificationsRequest = (cursor: Cursor): HttpRequest => ({
  path: '/me/notifications',
  params: { cursor },
});

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    notifications: build.infiniteQuery<NotificationPage, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => notificationsRequest(pageParam),
      responseSchema: notificationPageSchema,
      providesTags: ['Notifications'],
    }),
    markRead: build.mutation<null, { through_id: string }>({
      query: body => ({ path: '/me/notifications/read', method: 'POST', body }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Notifications']),
    }),
    registerPushToken: build.mutation<null, { token: string }>({
      query: body => ({ path: '/me/push-token', method: 'PUT', body }),
    }),
  }),
});
