import { listOf, postSchema, type Page, type Post } from '@askyonder/core';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useMemo, useState } from 'react';
import { postTag } from './api';
import { errorToShow, type ApiError } from './apiError';
import { useRefresh } from './useRefresh';

export interface PagedList<Item> {
  items: Item[];
  isLoading: boolean;
  error: ApiError | null;
  refresh(): void;
  isRefreshing: boolean;
  loadMore(): void;
  isLoadingMore: boolean;
}

export type Cursor = string | null;

interface Pages<Item> {
  pages: Page<Item>[];
}

export const byCursor = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>) => page.next_cursor,
};

/** What the endpoints of all lists of posts share. */
export const postPages = { infiniteQueryOptions: byCursor, responseSchema: listOf(postSchema) };

/** An item that moves while the list is being read can come on two pages. */
export const itemsOf = <Item extends { id: string }>(list: Pages<Item> | undefined) =>
  uniqBy(
    list?.pages.flatMap(page => page.items),
    item => item.id,
  );

export const tagsOfPosts = (list: Pages<Post> | undefined) =>
  itemsOf(list).map(post => postTag(post.id));

interface ListQuery<Item> {
  currentData?: Pages<Item>;
  error?: unknown;
  isUninitialized: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  refetch(): PromiseLike<unknown>;
  fetchNextPage(): unknown;
}

const NOTHING_SAVED: never[] = [];

/** Shows `saved` until the query has a reply of its own. */
export function usePagedList<Item extends { id: string }>(
  query: ListQuery<Item>,
  saved: Item[] = NOTHING_SAVED,
): PagedList<Item> {
  const { currentData, isFetching, hasNextPage, fetchNextPage } = query;
  const fetched = useMemo(() => currentData && itemsOf(currentData), [currentData]);
  const items = fetched ?? saved;

  // A page asked for during a refetch would be ignored, so the wish is kept until that is over.
  const [wantsMore, setWantsMore] = useState(false);
  useEffect(() => {
    if (!wantsMore || isFetching) return;
    setWantsMore(false);
    if (hasNextPage) fetchNextPage();
  }, [wantsMore, isFetching, hasNextPage, fetchNextPage]);

  return {
    ...useRefresh(query),
    items,
    isLoading: isFetching && !fetched && saved.length === 0,
    error: errorToShow(query.error, items.length > 0),
    loadMore: () => setWantsMore(hasNextPage && !query.isFetchingNextPage),
    isLoadingMore: wantsMore || query.isFetchingNextPage,
  };
}
