import { expect, test } from 'vitest';
import { levelFor, pointsForAnswer, progressToNextLevel } from '../src';

test.each([
  [50, 'newcomer', 'helper'],
  [200, 'helper', 'regular'],
  [600, 'regular', 'expert'],
  [1500, 'expert', 'guide'],
  [4000, 'guide', 'legend'],
])('%i points turn a %s into a %s', (points, before, after) => {
  expect([levelFor(points - 1), levelFor(points)]).toEqual([before, after]);
});

test('progress runs from one level to the next, and stops at the top', () => {
  expect(progressToNextLevel(125)).toEqual({ next: 'regular', pointsLeft: 75, fraction: 0.5 });
  expect(progressToNextLevel(4000)).toBeNull();
});

test("an answer earns 2, a live one 4, and one on the author's own post nothing", () => {
  expect(pointsForAnswer({ live: false, onOwnPost: false })).toBe(2);
  expect(pointsForAnswer({ live: true, onOwnPost: false })).toBe(4);
  expect(pointsForAnswer({ live: true, onOwnPost: true })).toBe(0);
});
