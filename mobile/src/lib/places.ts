import {
  distanceM,
  foldNames,
  searchWords,
  listOf,
  placePageSchema,
  placeRoom,
  placeSchema,
  type NewPlaceInput,
  type Page,
  type Place,
  type PlacePage,
  type Point,
  type Post,
} from '@askyonder/core';
import { useEffect, useMemo, useState } from 'react';
import { useIsOffline } from '../store/connection';
import { usePreference } from '../store/preferences';
import { api, placeTag, toggleRequest } from './api';
import { errorToShow } from './apiError';
import { byCursor, postPages, tagsOfPosts, usePagedList, type Cursor } from './pagedList';
import { postsApi } from './posts';
import { useRooms } from './rooms';
import { useRefresh } from './useRefresh';

const TYPING_PAUSE_MS = 200;

export const placesApi = api.injectEndpoints({
  endpoints: build => ({
    searchPlaces: build.query<Page<Place>, Partial<Point> & { q?: string }>({
      query: params => ({ path: '/places', params: { ...params } }),
      responseSchema: listOf(placeSchema),
      providesTags: ['Search'],
      keepUnusedDataFor: 0,
    }),
    place: build.query<PlacePage, string>({
      query: id => ({ path: `/places/${encodeURIComponent(id)}` }),
      responseSchema: placePageSchema,
      providesTags: (_place, _error, id) => [placeTag(id)],
    }),
    placePosts: build.infiniteQuery<Page<Post>, string, Cursor>({
      ...postPages,
      query: ({ queryArg: id, pageParam }) => ({
        path: `/places/${encodeURIComponent(id)}/posts`,
        params: { cursor: pageParam },
      }),
      providesTags: (list, _error, id) => [placeTag(id), ...tagsOfPosts(list)],
    }),
    followedPlaces: build.infiniteQuery<Page<Place>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({ path: '/me/follows', params: { cursor: pageParam } }),
      responseSchema: listOf(placeSchema),
      providesTags: ['Follows'],
    }),
    createPlace: build.mutation<Place, NewPlaceInput>({
      query: body => ({ path: '/places', method: 'POST', body }),
      responseSchema: placeSchema,
      invalidatesTags: ['Search'],
    }),
    setFollowing: build.mutation<null, { placeId: string; following: boolean }>({
      query: ({ placeId, following }) => toggleRequest(`/places/${placeId}/follow`, following),
      invalidatesTags: (_reply, _error, { placeId }) => [placeTag(placeId), 'Follows', 'Feed'],
      onQueryStarted({ placeId, following }, { dispatch, getState, queryFulfilled }) {
        const onPlacePage = placesApi.util.updateQueryData('place', placeId, place => {
          place.follower_count += Number(following) - Number(place.following);
          place.following = following;
        });
        const onDetails = postsApi.util.selectCachedArgsForQuery(getState(), 'post').map(id =>
          postsApi.util.updateQueryData('post', id, post => {
            if (post.place_id === placeId) post.following = following;
          }),
        );
        for (const update of [onPlacePage, ...onDetails]) {
          queryFulfilled.catch(dispatch(update).undo);
        }
      },
    }),
  }),
});

export const { useSetFollowingMutation } = placesApi;

export const useFollowedPlaces = () => usePagedList(placesApi.useFollowedPlacesInfiniteQuery());

export function usePlacePage(id: string) {
  const query = placesApi.usePlaceQuery(id);
  const place = query.currentData ?? null;
  useRooms([placeRoom(id)]);
  return {
    ...useRefresh(query),
    place,
    isLoading: !place && query.isFetching,
    error: errorToShow(query.error, place !== null),
  };
}

function useSettled(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function searchAmong(places: Place[], text: string, near: Point | null) {
  const words = searchWords(text);
  if (text && words.length === 0) return [];
  const found = places.filter(({ name }) => words.every(word => foldNames([name]).includes(word)));
  return near ? found.sort((a, b) => distanceM(near, a) - distanceM(near, b)) : found;
}

/** With no text, the nearest places. Offline it searches the recent ones. */
export function usePlaceSearch(text: string, near: Point | null) {
  const typed = text.trim();
  const settled = useSettled(typed);
  const isOffline = useIsOffline();
  const recent = usePreference('recentPlaces');
  const { data, error, isFetching } = placesApi.useSearchPlacesQuery(
    { q: settled || undefined, lat: near?.lat, lon: near?.lon },
    { skip: isOffline },
  );
  const places = useMemo(() => {
    if (isOffline) return searchAmong(recent, typed, near);
    return data && !error ? data.items : [];
  }, [isOffline, recent, typed, near, data, error]);
  return {
    places,
    isLoading: !isOffline && (isFetching || typed !== settled),
    error: errorToShow(error, isOffline),
  };
}
