import type { NewReport } from '@askyonder/core';
import { api, CONTENT_TAGS } from './api';

export const { useReportMutation } = api.injectEndpoints({
  endpoints: build => ({
    report: build.mutation<unknown, NewReport>({
      query: body => ({ path: '/reports', method: 'POST', body }),
      // This may be the report that hides the item.
      invalidatesTags: CONTENT_TAGS,
    }),
  }),
});
