import {
  cleanText,
  type Answer,
  type AnswerChanges,
  type Post,
  type PostChanges,
} from '@askyonder/core';
import isEqual from 'lodash/isEqual';
import type { DraftPost } from './draftTypes';

const instantOf = (time: string | null) => time && Date.parse(time);

/** What a PATCH must carry for the stored text and photos to become the draft's. */
export function contentChanges(
  stored: Post | Answer,
  { body }: { body: string },
  photos: string[],
): AnswerChanges {
  const storedPhotos = stored.photos.map(photo => photo.object_key);
  return {
    ...(cleanText(body) !== stored.body && { body }),
    ...(!isEqual(photos, storedPhotos) && { photos }),
  };
}

export function postChanges(stored: Post, draft: DraftPost, photos: string[]) {
  const changes: PostChanges = contentChanges(stored, draft, photos);
  const { kind, psa_category, title, starts_at, ends_at } = draft;
  if (kind === 'psa' && psa_category && psa_category !== stored.psa_category) {
    changes.psa_category = psa_category;
  }
  if (kind === 'event') {
    if (cleanText(title) !== stored.title) changes.title = title;
    if (starts_at && instantOf(starts_at) !== instantOf(stored.starts_at)) {
      changes.starts_at = starts_at;
    }
    if (instantOf(ends_at) !== instantOf(stored.ends_at)) changes.ends_at = ends_at;
  }
  return changes;
}

/** Whether the draft differs in something that no edit can change. */
export const isAnotherPost = (stored: Post, draft: DraftPost) =>
  stored.place_id !== draft.place?.id ||
  (draft.kind === 'question' &&
    (stored.live_only !== draft.live_only || stored.quick_question !== draft.quick_question));
