import type { Answer, PlaceShape, Post } from '@askyonder/core';
import type { PostAddress } from '../realtime/announcer';
import type { PostValues } from './postValues';

/** What the rules need to know about a post or an answer before it is changed. */
export interface StoredItem extends PostAddress {
  id: string;
  author_id: string;
  /** False for the caller's own item when it is under review or was removed. */
  visible: boolean;
  created_at: string;
}

export interface StoredPost extends StoredItem, PlaceShape, Omit<PostValues, 'photos'> {}

export interface StoredAnswer
  extends StoredItem, Pick<Answer, 'body' | 'quick_answer' | 'is_live'> {
  post_kind: Post['kind'];
  post_author_id: string;
}

export type WithPhotos<Item> = Item & { photos: string[] };
