import { expiryOf, type NewPost } from '@askyonder/core';

/** A post of any kind as it is stored, with null in the fields of the other kinds. */
export function postValues(post: NewPost, now: Date) {
  const question = post.kind === 'question' ? post : undefined;
  const event = post.kind === 'event' ? post : undefined;
  const expiry = expiryOf(
    post.kind,
    event ? Date.parse(event.starts_at) : now.getTime(),
    event?.ends_at ? Date.parse(event.ends_at) : null,
  );
  return {
    id: post.id,
    kind: post.kind,
    place_id: post.place_id,
    body: post.body,
    photos: post.photos,
    quick_question: question?.quick_question ?? null,
    live_only: question?.live_only ?? false,
    psa_category: post.kind === 'psa' ? post.psa_category : null,
    title: event?.title ?? null,
    starts_at: event?.starts_at ?? null,
    ends_at: event?.ends_at ?? null,
    expires_at: new Date(expiry).toISOString(),
  };
}

export type PostValues = ReturnType<typeof postValues>;
