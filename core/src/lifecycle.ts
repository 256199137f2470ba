import type { PostKind, PostStatus } from './schemas/posts';
import { HOUR, MINUTE } from './time';

export const LIFETIME_MS = { question: 72 * HOUR, psa: 48 * HOUR, event: 3 * HOUR } as const;
export const EDIT_WINDOW_MS = 15 * MINUTE;

/** The fields of a post that say where it stands in time. */
export interface PostTiming {
  kind: PostKind;
  status: PostStatus;
  created_at: string;
  starts_at: string | null;
  expires_at: string;
}

/**
 * When a post ends, in epoch milliseconds. `since` is a PSA's creation, a question's latest
 * activity or an event's start; only an event has an `endsAt`.
 */
export const expiryOf = (kind: PostKind, since: number, endsAt: number | null = null) =>
  endsAt ?? since + LIFETIME_MS[kind];

export const hasEnded = (post: Pick<PostTiming, 'expires_at'>, now: number) =>
  Date.parse(post.expires_at) <= now;

export const statusAt = (post: PostTiming, now: number): PostStatus =>
  post.status !== 'removed' && hasEnded(post, now) ? 'expired' : post.status;

export const isRunning = (post: PostTiming, now: number) =>
  post.starts_at !== null && Date.parse(post.starts_at) <= now && !hasEnded(post, now);

export const isOpenQuestion = (post: PostTiming, now: number) =>
  post.kind === 'question' && statusAt(post, now) === 'active';

export const isEditable = (item: { created_at: string }, now: number) =>
  now - Date.parse(item.created_at) <= EDIT_WINDOW_MS;
