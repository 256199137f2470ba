import type { Point, PostKind } from '@askyonder/core';
import { expect, type Page } from '@playwright/test';

/** A pin stands on its point, so its head is this far above it. */
export const PIN_HEAD_PX = 24;

/** The front-most map, as MapLibre has really drawn it. */
export function phoneMap(page: Page) {
  async function drawn(overlay: string) {
    const points = await page.evaluate(() => window.simulator.drawnPoints());
    return points.filter(point => point.overlay === overlay);
  }

  const settled = () => page.waitForFunction(() => window.simulator.mapIsAtRest());

  const pins = async () =>
    (await drawn('pins')).map(({ properties, x, y }) => ({
      postIds: String(properties.ids).split(','),
      kind: properties.kind as PostKind,
      dimmed: properties.dimmed === true,
      x,
      y,
    }));

  async function toScreen(point: Point) {
    await settled();
    return page.evaluate(at => window.simulator.toScreen(at), point);
  }

  return {
    drawn,
    settled,
    pins,
    toScreen,
    postIds: async () => (await pins()).flatMap(pin => pin.postIds),
    camera: () => page.evaluate(() => window.simulator.mapCamera()),
    async show(center: Point, zoom?: number) {
      await settled();
      await page.evaluate(view => window.simulator.moveMap(view.center, view.zoom), {
        center,
        zoom,
      });
      await settled();
    },
    async tap(point: Point) {
      const { x, y } = await toScreen(point);
      await page.mouse.click(x, y);
    },
    async longPress(point: Point) {
      const { x, y } = await toScreen(point);
      await page.mouse.click(x, y, { button: 'right' });
    },
    async tapPin(postId: string) {
      const find = async () => (await pins()).find(pin => pin.postIds.includes(postId));
      await expect.poll(find, `a pin for post ${postId}`).toBeDefined();
      await settled();
      const { x, y } = (await find())!;
      await page.mouse.click(x, y - PIN_HEAD_PX);
    },
  };
}
