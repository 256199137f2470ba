import { describe, expect, test } from 'vitest';
import {
  DAY,
  eventEndProblem,
  eventStartProblem,
  expiryOf,
  HOUR,
  isEditable,
  isInWindow,
  isRunning,
  latestEventStart,
  MINUTE,
  statusAt,
} from '../src';

const T0 = Date.parse('2027-03-01T12:00:00Z');
const iso = time => new Date(time).toISOString();

function post(kind, { startsAt = null, endsAt = null, activeAt = T0, status = 'active' } = {}) {
  return {
    kind,
    status,
    created_at: iso(T0),
    starts_at: startsAt && iso(startsAt),
    expires_at: iso(expiryOf(kind, startsAt ?? activeAt, endsAt)),
  };
}

test.each([
  ['a question', post('question'), 72 * HOUR],
  ['a resolved question', post('question', { status: 'resolved', activeAt: T0 + HOUR }), 73 * HOUR],
  ['a PSA', post('psa'), 48 * HOUR],
  ['an event with no end', post('event', { startsAt: T0 + DAY }), 27 * HOUR],
  ['an event with an end', post('event', { startsAt: T0, endsAt: T0 + HOUR }), HOUR],
])('%s expires on time', (_, item, lifetime) => {
  expect([statusAt(item, T0 + lifetime - 1), statusAt(item, T0 + lifetime)]).toEqual([
    item.status,
    'expired',
  ]);
});

test('an event runs from its start to its end', () => {
  const event = post('event', { startsAt: T0 });
  expect([-1, 0, 3 * HOUR - 1, 3 * HOUR].map(after => isRunning(event, T0 + after))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('edits are allowed for 15 minutes', () => {
  expect([0, 1].map(late => isEditable(post('psa'), T0 + 15 * MINUTE + late))).toEqual([
    true,
    false,
  ]);
});

describe('the time filters', () => {
  const distantEvent = post('event', { startsAt: T0 + 30 * DAY });
  const shownAt = (item, window, offsets) =>
    offsets.map(offset => isInWindow(item, window, T0 + offset));

  test('Now holds a post for a day, and an event from its start until a day after its end', () => {
    expect(shownAt(post('question'), 'now', [DAY, DAY + 1])).toEqual([true, false]);
    expect(shownAt(distantEvent, 'now', [0, 30 * DAY - 1, 30 * DAY])).toEqual([true, false, true]);
    expect(shownAt(distantEvent, 'now', [31 * DAY + 3 * HOUR, 31 * DAY + 3 * HOUR + 1])).toEqual([
      true,
      false,
    ]);
  });

  test('5 days looks both ways', () => {
    expect(shownAt(post('psa'), '5d', [5 * DAY, 5 * DAY + 1])).toEqual([true, false]);
    expect(shownAt(distantEvent, '5d', [25 * DAY - 1, 25 * DAY])).toEqual([false, true]);
  });

  test('5 days keeps an older question only while it is open', () => {
    const activeAt = T0 + 6 * DAY;
    expect(shownAt(post('question', { activeAt }), '5d', [9 * DAY - 1, 9 * DAY])).toEqual([
      true,
      false,
    ]);
    expect(shownAt(post('question', { activeAt, status: 'resolved' }), '5d', [7 * DAY])).toEqual([
      false,
    ]);
  });
});

test('six months from 31 August is 29 February', () => {
  expect(iso(latestEventStart(Date.parse('2027-08-31T12:00Z')))).toBe('2028-02-29T12:00:00.000Z');
});

test('an event starts between an hour ago and six months ahead, and ends after that', () => {
  const latest = Date.parse('2027-09-01T12:00:00Z');
  const starts = [T0 - HOUR - 1, T0 - HOUR, latest, latest + 1];
  expect(starts.map(start => eventStartProblem(start, T0))).toEqual([
    'event_start_past',
    null,
    null,
    'event_start_too_far',
  ]);
  expect([T0, T0 + 1, null].map(end => eventEndProblem(T0, end))).toEqual([
    'event_end_before_start',
    null,
    null,
  ]);
});
