import type { Point } from '@askyonder/core';
import { destination } from '@turf/destination';

const NORTH_EAST = 45;

/** North-east by default, which from the old town stays on land. */
export function pointAway(from: Point, metres: number, bearing = NORTH_EAST): Point {
  const { geometry } = destination([from.lon, from.lat], metres, bearing, { units: 'meters' });
  const [lon = 0, lat = 0] = geometry.coordinates;
  return { lat, lon };
}
