import type { Linking } from 'react-native';
import type { IncomingLinks } from './types';

export interface Tap {
  /** The notification's. */
  id: string;
  link: string;
}

export interface NotificationTaps {
  initial(): Promise<Tap | null>;
  listen(onTap: (tap: Tap) => void): void;
}

export function createLinks(linking: typeof Linking, taps: NotificationTaps): IncomingLinks {
  const watchers = new Set<(link: string) => void>();
  const openedIds = new Set<string>();
  let lastTap: Tap | null = null;

  // A tap that starts the app may be reported twice: as an event and as the initial notification.
  function claim(tap: Tap | null) {
    if (!tap || openedIds.has(tap.id)) return null;
    openedIds.add(tap.id);
    return tap.link;
  }

  taps.listen(tap => {
    lastTap = tap;
    const link = watchers.size > 0 && claim(tap);
    if (link) watchers.forEach(onLink => onLink(link));
  });

  return {
    async initial() {
      const [tap, url] = await Promise.all([taps.initial(), linking.getInitialURL()]);
      return claim(lastTap) ?? claim(tap) ?? url;
    },

    watch(onLink) {
      const subscription = linking.addEventListener('url', ({ url }) => onLink(url));
      watchers.add(onLink);
      return () => {
        subscription.remove();
        watchers.delete(onLink);
      };
    },
  };
}
