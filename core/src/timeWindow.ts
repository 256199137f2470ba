import { isOpenQuestion, type PostTiming } from './lifecycle';
import { DAY } from './time';

export const TIME_WINDOWS = ['now', '5d'] as const;
export type TimeWindow = (typeof TIME_WINDOWS)[number];

/** The inclusive span that a filter covers. The server's SQL compares against the same bounds. */
export function windowBounds(window: TimeWindow, now: number) {
  return window === 'now'
    ? { from: now - DAY, until: now, withOpenQuestions: false }
    : { from: now - 5 * DAY, until: now + 5 * DAY, withOpenQuestions: true };
}

export function isInWindow(post: PostTiming, window: TimeWindow, now: number) {
  const { from, until, withOpenQuestions } = windowBounds(window, now);
  if (Date.parse(post.created_at) >= from) return true;
  if (post.starts_at !== null) {
    return Date.parse(post.starts_at) <= until && Date.parse(post.expires_at) >= from;
  }
  return withOpenQuestions && isOpenQuestion(post, now);
}
