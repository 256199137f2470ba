import noop from 'lodash/noop';
import { mutate } from '../lib/mutate';
import { notificationsApi } from '../lib/notifications';
import { usePagedList } from '../lib/pagedList';
import { useAppSelector } from '../store/hooks';
import type { AppThunk } from '../store/types';

export const useNotifications = () =>
  usePagedList(
    notificationsApi.useNotificationsInfiniteQuery(),
    useAppSelector(state => state.cache.notifications),
  );

export const useUnreadCount = () => useAppSelector(state => state.cache.unreadCount);

/** Offline they stay unread. */
export const markAllRead = (): AppThunk => async (dispatch, getState) => {
  const { notifications, unreadCount } = getState().cache;
  const [newest] = notifications;
  if (!newest || unreadCount === 0) return;
  await dispatch(mutate(notificationsApi.endpoints.markRead, { through_id: newest.id })).catch(
    noop,
  );
};
