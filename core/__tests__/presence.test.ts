import { expect, test } from 'vitest';
import { polygonFromCorners, presenceProblem } from '../src';
import { anywhere, between, check, regularShape, walk } from './support';

const fixAt = (point, changes = {}) => ({ ...point, accuracy_m: 20, age_ms: 0, ...changes });

test('a point is reached within 150 m, from any side', () => {
  check(anywhere, between(0, 360), (point, bearing) => {
    const from = metres =>
      presenceProblem(fixAt(walk(point, metres, bearing)), { ...point, polygon: null });
    expect([from(149), from(151)]).toEqual([null, 'fix_too_far']);
  });
});

test('an area is reached inside it and up to 50 m beyond', () => {
  check(anywhere, between(200, 2500), (center, radius) => {
    const place = { ...center, polygon: polygonFromCorners(regularShape(center, radius, 4)) };
    const from = (metres, bearing) => presenceProblem(fixAt(walk(center, metres, bearing)), place);
    const toEdge = radius / Math.SQRT2;
    expect([from(0, 0), from(radius + 49, 90), from(toEdge + 49, 45)]).toEqual([null, null, null]);
    expect([from(radius + 51, 90), from(toEdge + 51, 45)]).toEqual(['fix_too_far', 'fix_too_far']);
  });
});

test.each([
  [{ age_ms: 120_000 }, null],
  [{ age_ms: 120_001 }, 'fix_too_old'],
  [{ accuracy_m: 100 }, null],
  [{ accuracy_m: 100.1 }, 'fix_too_imprecise'],
  [{ mocked: false }, null],
  [{ mocked: true }, 'fix_mocked'],
])('a fix on the spot with %o gives %s', (changes, problem) => {
  const point = { lat: 1, lon: 2 };
  expect(presenceProblem(fixAt(point, changes), { ...point, polygon: null })).toBe(problem);
});
