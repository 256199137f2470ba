import {
  listOf,
  postDetailSchema,
  postSchema,
  type NewSighting,
  type Page,
  type Post,
  type PostChanges,
  type PostDetail,
} from '@askyonder/core';
import noop from 'lodash/noop';
import { api, CONTENT_TAGS, forgetContent, placeTag, postTag, toggleRequest } from './api';

/** Everything that shows a post, or may begin or cease to once it changes. */
export const showingPost = (id: string) => [postTag(id), 'Place', 'InView', 'Feed'] as const;

const changesPost = {
  responseSchema: postDetailSchema,
  invalidatesTags: (post: PostDetail | undefined) => (post ? showingPost(post.id) : []),
};

export const postsApi = api.injectEndpoints({
  endpoints: build => ({
    post: build.query<PostDetail, string>({
      query: id => ({ path: `/posts/${encodeURIComponent(id)}` }),
      responseSchema: postDetailSchema,
      providesTags: (post, _error, id) => [postTag(id), post && placeTag(post.place_id)],
    }),
    postsByIds: build.query<Page<Post>, string[]>({
      query: ids => ({ path: '/posts', params: { ids: ids.join() } }),
      responseSchema: listOf(postSchema),
      providesTags: (_page, _error, ids) => ids.map(postTag),
    }),
    createPost: build.mutation<PostDetail, { id: string }>({
      ...changesPost,
      query: body => ({ path: '/posts', method: 'POST', body }),
    }),
    updatePost: build.mutation<PostDetail, { id: string; changes: PostChanges }>({
      ...changesPost,
      query: ({ id, changes }) => ({ path: `/posts/${id}`, method: 'PATCH', body: changes }),
    }),
    resolvePost: build.mutation<PostDetail, string>({
      ...changesPost,
      query: id => ({ path: `/posts/${id}/resolve`, method: 'POST' }),
    }),
    addSighting: build.mutation<PostDetail, NewSighting & { id: string }>({
      ...changesPost,
      query: ({ id, ...body }) => ({ path: `/posts/${id}/sightings`, method: 'POST', body }),
    }),
    deletePost: build.mutation<null, string>({
      query: id => ({ path: `/posts/${id}`, method: 'DELETE' }),
      invalidatesTags: CONTENT_TAGS,
      onQueryStarted: (postId, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(() => dispatch(forgetContent({ postId })), noop),
    }),
    setMeToo: build.mutation<null, { postId: string; meToo: boolean }>({
      query: ({ postId, meToo }) => toggleRequest(`/posts/${postId}/me-too`, meToo),
      invalidatesTags: (_reply, _error, { postId }) => [postTag(postId), 'Feed'],
      onQueryStarted({ postId, meToo }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          postsApi.util.updateQueryData('post', postId, post => {
            post.me_too_count += Number(meToo) - Number(post.me_too);
            post.me_too = meToo;
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const { useDeletePostMutation, useResolvePostMutation, useSetMeTooMutation } = postsApi;
