import type { Point } from '@askyonder/core';
import { openMaps } from '../device/openMaps';
import { openedLink, shownNotifications } from '../system/notificationTray';
import { conditions } from './thisPhone';

/** A point that the app has drawn over the street map, and where it is on the screen. */
export interface DrawnPoint {
  overlay: string;
  properties: Record<string, unknown>;
  x: number;
  y: number;
}

/** Screens that are further back keep their maps, hidden. */
const frontMap = () => [...openMaps].findLast(map => map.getContainer().checkVisibility());

function toScreen({ lon, lat }: Point) {
  const map = frontMap();
  if (!map) throw new Error('No map is on screen');
  const { left, top } = map.getContainer().getBoundingClientRect();
  const { x, y } = map.project([lon, lat]);
  return { x: left + x, y: top + y };
}

function drawnPoints(): DrawnPoint[] {
  const map = frontMap();
  const points = map?.queryRenderedFeatures().flatMap(({ source, geometry, properties }) => {
    if (geometry.type !== 'Point' || map.getSource(source)?.type !== 'geojson') return [];
    const [lon = 0, lat = 0] = geometry.coordinates;
    return { overlay: source, properties: { ...properties }, ...toScreen({ lon, lat }) };
  });
  // A point comes once for each layer that draws it.
  return [...new Map(points?.map(point => [JSON.stringify(point), point])).values()];
}

/** How the panel and the browser tests reach into the phone's page. */
export const simulator = {
  change: conditions.change,
  openLink: openedLink.set,
  notifications: () => shownNotifications,
  toScreen,
  drawnPoints,
  mapIsAtRest() {
    const map = frontMap();
    return map !== undefined && map.loaded() && !map.isMoving();
  },
  mapCamera() {
    const map = frontMap() ?? [...openMaps][0];
    if (!map) return null;
    const { lat, lng } = map.getCenter().wrap();
    return { center: { lat, lon: lng }, zoom: map.getZoom() };
  },
  moveMap(center: Point, zoom?: number) {
    frontMap()?.jumpTo({ center, ...(zoom !== undefined && { zoom }) });
  },
};

declare global {
  interface Window {
    simulator: typeof simulator;
  }
}
