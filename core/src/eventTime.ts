import moment from 'moment';
import { HOUR } from './time';

const MONTHS_AHEAD = 6;

export const earliestEventStart = (now: number) => now - HOUR;

/** In UTC, so that the picker and the server agree wherever the phone is. */
export const latestEventStart = (now: number) =>
  moment.utc(now).add(MONTHS_AHEAD, 'months').valueOf();

export function eventStartProblem(startsAt: number, now: number) {
  if (startsAt < earliestEventStart(now)) return 'event_start_past';
  return startsAt > latestEventStart(now) ? 'event_start_too_far' : null;
}

export const eventEndProblem = (startsAt: number, endsAt: number | null) =>
  endsAt !== null && endsAt <= startsAt ? 'event_end_before_start' : null;
