import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distanceM, wrapLongitude, type Point } from './geo';

/** Metres east and north of a plane's origin. */
export type Offset = [east: number, north: number];

const RADIANS = Math.PI / 180;
// Bearings mean nothing on the pole itself.
const MAX_ORIGIN_LAT = 89.99;

/** A flat map around one point, so that plane geometry holds at the poles and across 180°. */
export function localPlane({ lat, lon }: Point) {
  const origin = { lon, lat: Math.max(-MAX_ORIGIN_LAT, Math.min(MAX_ORIGIN_LAT, lat)) };
  const from = [origin.lon, origin.lat];
  return {
    toOffset(point: Point): Offset {
      const metres = distanceM(origin, point);
      const angle = bearing(from, [point.lon, point.lat]) * RADIANS;
      return [metres * Math.sin(angle), metres * Math.cos(angle)];
    },
    toPoint([east, north]: Offset): Point {
      const [toLon = 0, toLat = 0] = destination(
        from,
        Math.hypot(east, north),
        Math.atan2(east, north) / RADIANS,
        {
          units: 'meters',
        },
      ).geometry.coordinates;
      return { lat: toLat, lon: wrapLongitude(toLon) };
    },
  };
}
