import { destination } from '@turf/destination';
import fc from 'fast-check';
import { wrapLongitude } from '../src';

export const check = (...args) => fc.assert(fc.property(...args), { seed: 20270107, numRuns: 300 });

export const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map(step => min + ((max - min) * step) / 1e6);

/** Anywhere on Earth, and often by a pole or by 180°. */
export const anywhere = fc.record({
  lat: fc
    .oneof(between(-90, 90), between(89.9, 89.9999), between(-89.9999, -89.9))
    .filter(lat => Math.abs(lat) < 90),
  lon: fc.oneof(between(-180, 180), between(179.99, 180), between(-180, -179.99)),
});

export function walk({ lat, lon }, metres, bearing = 0) {
  const [x, y] = destination([lon, lat], metres, bearing, { units: 'meters' }).geometry.coordinates;
  return { lat: y, lon: wrapLongitude(x) };
}

export const regularShape = (center, radiusM, corners) =>
  Array.from({ length: corners }, (_, index) => walk(center, radiusM, (360 * index) / corners));

export const squareOfKm2 = (center, km2) => regularShape(center, Math.sqrt(km2 / 2) * 1000, 4);

export const ID = '5b0c7c1e-0f0c-4a57-9a53-0d1c6a1f7e11';

export const refusal = (schema, input) => schema.safeParse(input).error?.issues[0].message ?? null;
