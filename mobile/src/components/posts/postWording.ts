import type { Author, Post } from '@askyonder/core';
import type { TFunction } from 'i18next';

export const authorName = (author: Author | null, t: TFunction): string =>
  author ? (author.display_name ?? t('people.unnamed')) : t('people.deleted');

export const kindName = (post: Pick<Post, 'kind' | 'psa_category'>, t: TFunction): string =>
  post.psa_category && post.psa_category !== 'other'
    ? t(`category.${post.psa_category}`)
    : t(`kind.${post.kind}`);

/** The user's words that the headline does not already show. */
export const detailsOf = (post: Pick<Post, 'title' | 'quick_question' | 'body'>) =>
  post.title || post.quick_question ? post.body : '';
