import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { IncomingLinks } from './types';

const watchers = new Set<(link: string) => void>();
const openedIds = new Set<string | undefined>();
let lastTapped: Notification | undefined;
let launch: Promise<unknown> = Promise.resolve();

/** A tap that starts the app may be reported twice: as an event and as the initial notification. */
function linkOnce(notification: Notification | undefined) {
  const link = notification?.data?.link;
  if (typeof link !== 'string' || openedIds.has(notification?.id)) return null;
  openedIds.add(notification?.id);
  return link;
}

async function onEvent({ type, detail }: Event) {
  if (type !== EventType.PRESS) return;
  lastTapped = detail.notification;
  // Until the navigator has its initial link it drops any other, so that call has first claim.
  await Promise.allSettled([launch]);
  const link = watchers.size > 0 && linkOnce(detail.notification);
  if (link) watchers.forEach(onLink => onLink(link));
}

notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(event => void onEvent(event));

async function findLaunchLink() {
  const [initial, url] = await Promise.all([
    notifee.getInitialNotification(),
    Linking.getInitialURL(),
  ]);
  return linkOnce(lastTapped) ?? linkOnce(initial?.notification) ?? url ?? null;
}

export const links: IncomingLinks = {
  initial() {
    const link = findLaunchLink();
    launch = link;
    return link;
  },

  watch(onLink) {
    const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
    watchers.add(onLink);
    return () => {
      subscription.remove();
      watchers.delete(onLink);
    };
  },
};
