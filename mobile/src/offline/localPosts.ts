import {
  boxContains,
  expiryOf,
  hasEnded,
  isHidden,
  isInWindow,
  type Author,
  type Pin,
  type Post,
} from '@askyonder/core';
import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import type { MapSearch } from '../lib/map';
import type { RootState } from '../store/types';
import type { QueuedItem } from './queueTypes';

const iso = (time: number) => new Date(time).toISOString();

function asPost({ type, draft, queuedAt }: QueuedItem, author: Author | null): Post[] {
  if (type !== 'post' || !draft.place) return [];
  const { placeIsNew, kind, starts_at, ends_at, ...fields } = draft;
  const since = starts_at ? Date.parse(starts_at) : queuedAt;
  return [
    {
      ...fields,
      kind,
      starts_at,
      ends_at,
      author,
      place: draft.place,
      place_id: draft.place.id,
      title: kind === 'event' ? draft.title : null,
      photos: [],
      status: 'active',
      created_at: iso(queuedAt),
      expires_at: iso(expiryOf(kind, since, ends_at ? Date.parse(ends_at) : null)),
      edited_at: null,
      confirmed_at: null,
      moderation: null,
      answer_count: 0,
      reported_gone: false,
    },
  ];
}

/** Unsent posts, in the form that the server will give them. */
export const selectQueuedPosts = createSelector(
  [(state: RootState) => state.outbox.queue, (state: RootState) => state.session.me],
  (queue, me) => queue.flatMap(item => asPost(item, me)),
);

/** Leaves out the user's own hidden posts, which they can open but no map shows. */
export const selectPublicPosts = createSelector([(state: RootState) => state.cache.posts], saved =>
  Object.values(saved)
    .map(({ post }) => post)
    .filter(post => !isHidden(post)),
);

/** Posts that have left the queue since the app started. */
export const selectSentPosts = createSelector(
  [selectPublicPosts, (state: RootState) => state.sending.sentAs],
  (posts, sentAs) => {
    const ids = Object.values(sentAs);
    return posts.filter(post => ids.includes(post.id));
  },
);

/** Ignores the time filter, which an unsent post always passes. */
export const postsInView = (posts: Post[], { bbox, kind }: MapSearch) =>
  posts.filter(post => (!kind || post.kind === kind) && boxContains(bbox, post.place));

/** What the server would answer, were these all the posts there are. */
export const postsMatching = (posts: Post[], search: MapSearch, now: number) =>
  postsInView(posts, search).filter(post => isInWindow(post, search.window, now));

export const newestFirst = (posts: Post[]) => sortBy(posts, post => -Date.parse(post.created_at));

export const pinOf = (post: Post, now: number): Pin => ({
  id: post.id,
  kind: post.kind,
  lat: post.place.lat,
  lon: post.place.lon,
  title: post.title,
  dimmed: post.reported_gone || hasEnded(post, now),
});
