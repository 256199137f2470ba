import {
  answerSchema,
  type Answer,
  type AnswerChanges,
  type NewAnswerInput,
} from '@askyonder/core';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import { api } from './api';
import { postsApi, showingPost } from './posts';

type AnswerRef = Pick<Answer, 'id' | 'post_id'>;

const putInThread = (answer: Answer) =>
  postsApi.util.updateQueryData('post', answer.post_id, post => {
    const index = post.answers.findIndex(({ id }) => id === answer.id);
    if (index >= 0) {
      post.answers[index] = answer;
    } else {
      post.answers.push(answer);
      post.answer_count++;
    }
  });

const invalidatesTags = (_reply: unknown, _error: unknown, { post_id }: AnswerRef) =>
  [...showingPost(post_id), 'Me'] as const;

type ApiState = Record<typeof api.reducerPath, ReturnType<typeof api.reducer>>;

const givesAnswer = {
  responseSchema: answerSchema,
  invalidatesTags,
  async onQueryStarted(
    _: unknown,
    call: {
      dispatch: ThunkDispatch<ApiState, unknown, UnknownAction>;
      queryFulfilled: Promise<{ data: Answer }>;
    },
  ) {
    await call.queryFulfilled.then(({ data }) => call.dispatch(putInThread(data)), noop);
  },
};

export const answersApi = api.injectEndpoints({
  endpoints: build => ({
    createAnswer: build.mutation<Answer, AnswerRef & NewAnswerInput>({
      ...givesAnswer,
      query: ({ post_id, ...body }) => ({
        path: `/posts/${post_id}/answers`,
        method: 'POST',
        body,
      }),
    }),
    updateAnswer: build.mutation<Answer, AnswerRef & { changes: AnswerChanges }>({
      ...givesAnswer,
      query: ({ id, changes }) => ({ path: `/answers/${id}`, method: 'PATCH', body: changes }),
    }),
    tipAnswer: build.mutation<Answer, AnswerRef>({
      ...givesAnswer,
      query: ({ id }) => ({ path: `/answers/${id}/tip`, method: 'POST' }),
    }),
    deleteAnswer: build.mutation<null, AnswerRef>({
      query: ({ id }) => ({ path: `/answers/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
  }),
});

export const { useDeleteAnswerMutation, useTipAnswerMutation } = answersApi;
