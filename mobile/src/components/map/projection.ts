import { wrapLongitude, type Point } from '@askyonder/core';
import type { MapCamera } from '../../device/viewTypes';

export interface Pixel {
  x: number;
  y: number;
}

const TILE_SIZE = 512;
const MAX_LAT = 85.0511;

const worldSize = (zoom: number) => TILE_SIZE * 2 ** zoom;

const northing = (lat: number) =>
  Math.asinh(Math.tan((Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * Math.PI) / 180)) /
  (2 * Math.PI);

/** Where a point is drawn, in screen points from the middle of the map. */
export const toPixel = (point: Point, { center, zoom }: MapCamera): Pixel => ({
  x: (wrapLongitude(point.lon - center.lon) / 360) * worldSize(zoom),
  y: (northing(center.lat) - northing(point.lat)) * worldSize(zoom),
});

export const fromPixel = ({ x, y }: Pixel, { center, zoom }: MapCamera): Point => ({
  lon: wrapLongitude(center.lon + (x / worldSize(zoom)) * 360),
  lat:
    (Math.atan(Math.sinh((northing(center.lat) - y / worldSize(zoom)) * 2 * Math.PI)) * 180) /
    Math.PI,
});

/** The camera that shows all the points within a square of this many screen points. */
export function cameraFitting(points: Point[], near: Point, size: number): MapCamera {
  const wholeWorld = { center: near, zoom: 0 };
  const pixels = points.map(point => toPixel(point, wholeWorld));
  const [xs, ys] = [pixels.map(({ x }) => x), pixels.map(({ y }) => y)];
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const extent = (values: number[]) => Math.max(...values) - Math.min(...values);
  return {
    center: fromPixel({ x: middle(xs), y: middle(ys) }, wholeWorld),
    zoom: Math.log2(size / Math.max(extent(xs), extent(ys))),
  };
}
