import { postLink } from '@askyonder/core';
import { expect, test, vi } from 'vitest';
import { createLinks } from '../../src/device/links';

const TAP = { id: 'notification-1', link: postLink('first') };

function launch({ initialTap = null, url = null } = {}) {
  let tap;
  const links = createLinks(
    { getInitialURL: async () => url, addEventListener: () => ({ remove: vi.fn() }) },
    { initial: async () => initialTap, listen: onTap => (tap = onTap) },
  );
  return { links, tap, onLink: vi.fn() };
}

test('a link from another app is the initial link', async () => {
  expect(await launch({ url: TAP.link }).links.initial()).toBe(TAP.link);
});

test('a tap that starts the app opens once, though it is reported in both ways', async () => {
  const { links, tap, onLink } = launch({ initialTap: TAP });
  links.watch(onLink);
  expect(await links.initial()).toBe(TAP.link);
  tap(TAP);
  expect(onLink).not.toHaveBeenCalled();
});

test('a tap that comes before any screen is kept for the first one, and no later one', async () => {
  const { links, tap } = launch();
  tap(TAP);
  expect(await links.initial()).toBe(TAP.link);
  expect(await links.initial()).toBeNull();
});

test('a tap while the app runs goes to its watcher, until that stops', () => {
  const { links, tap, onLink } = launch();
  const stop = links.watch(onLink);
  tap(TAP);
  stop();
  tap({ id: 'notification-2', link: postLink('second') });
  expect(onLink.mock.calls).toEqual([[TAP.link]]);
});
