import type { Point } from '@askyonder/core';
import type { Browser, BrowserContextOptions } from '@playwright/test';
import { storageName, type Conditions } from '../../dev/browser/simulator/conditions';
import { pointAway } from '../../dev/map/pointAway';
import { collectErrors } from './errors';
import { phoneMap } from './phoneMap';
import type { TestServer } from './testServer';

export interface PhoneOptions extends BrowserContextOptions {
  conditions?: Partial<Conditions>;
  /** A sign-in that the phone already holds. */
  token?: string;
}

interface Surroundings {
  browser: Browser;
  server: Pick<TestServer, 'url' | 'clock'>;
  errors: string[];
}

export async function openPhone(
  { browser, server, errors }: Surroundings,
  { conditions = {}, token, ...contextOptions }: PhoneOptions,
) {
  const localStorage = [
    { name: storageName(1, 'conditions'), value: JSON.stringify(conditions) },
    ...(token ? [{ name: storageName(1, 'secret'), value: token }] : []),
  ];
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Montevideo',
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    ...contextOptions,
  });
  collectErrors(context, errors);
  if (server.clock.isMoved()) await context.clock.setSystemTime(server.clock.now());
  const page = await context.newPage();

  /** With a link, the app starts from it, as from a tapped notification. */
  async function restart(link?: string) {
    await page.goto(`${server.url}/dev/phone.html?${new URLSearchParams(link ? { link } : {})}`);
  }
  await restart();

  const set = (changes: Partial<Conditions>) =>
    page.evaluate(next => window.simulator.change(next), changes);

  return {
    page,
    map: phoneMap(page),
    restart,
    set,
    /** Leaves out screens that are further back. */
    byId: (testId: string | RegExp) => page.getByTestId(testId).filter({ visible: true }),
    moveTo: (point: Point, metresAway = 0) => set({ position: pointAway(point, metresAway) }),
    goOffline: () => set({ airplaneMode: true }),
    goOnline: () => set({ airplaneMode: false }),
    openLink: (link: string) => page.evaluate(url => window.simulator.openLink(url), link),
    /** Those shown since the app last started, oldest first. */
    notifications: () => page.evaluate(() => window.simulator.notifications()),
    tapNotification: (hasText?: string | RegExp) =>
      page.getByTestId('notification-banner').filter({ hasText }).first().click(),
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
