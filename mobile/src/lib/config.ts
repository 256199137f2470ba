import { configSchema, type Config } from '@askyonder/core';
import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { useAppSelector } from '../store/hooks';
import { api } from './api';

export const configApi = api.injectEndpoints({
  endpoints: build => ({
    config: build.query<Config, void>({
      query: () => ({ path: '/config' }),
      responseSchema: configSchema,
      providesTags: ['Config'],
    }),
  }),
});

export const configSlice = createSlice({
  name: 'config',
  initialState: null as Config | null,
  reducers: {},
  extraReducers: builder =>
    // A new object would make the map load its style again.
    builder.addMatcher(configApi.endpoints.config.matchFulfilled, (config, { payload }) =>
      isEqual(config, payload) ? config : payload,
    ),
});

/** Null only until the app has reached its server for the first time. */
export const useConfig = () => useAppSelector(state => state.config);
