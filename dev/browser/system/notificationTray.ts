import type { ShownNotification } from '@askyonder/mobile/src/device/types';
import { observable } from '../simulator/observable';
import { conditions } from '../simulator/thisPhone';

/** Everything shown since the app started, oldest first. */
export const shownNotifications: ShownNotification[] = [];

/** Those still on screen, newest first. */
export const banners = observable<ShownNotification[]>([]);

export const openedLink = observable('');

const bannersExcept = (id: string) => banners.get().filter(banner => banner.id !== id);

export const dismissBanner = (id: string) => banners.set(bannersExcept(id));

export function showBanner(notification: ShownNotification) {
  if (conditions.get().notifications !== 'granted') return;
  shownNotifications.push(notification);
  banners.set([notification, ...bannersExcept(notification.id)]);
}
