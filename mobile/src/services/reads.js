import { createApi } from '@reduxjs/toolkit/query/react';

/** What a read follows. Each refresh says which of these changed, and the reads on screen are fetched again. */
export const FOLLOWS = { work: 'Work', setup: 'Setup', visit: (id) => ({ type: 'Visit', id }) };

export const EVERYTHING = ['Work', 'Setup', 'Visit'];

const providesTags = (_result, _error, { follows }) => follows;

/** Reads that the server answers itself, as opposed to the working set that the device keeps. */
export const reads = createApi({
  reducerPath: 'reads',
  tagTypes: EVERYTHING,
  baseQuery: (request, { extra }) =>
    extra.ask(request).then(
      (data) => ({ data }),
      (error) => ({ error: error.toJSON() }),
    ),
  keepUnusedDataFor: 900,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    record: build.query({ query: (request) => request, providesTags }),
    pages: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: request, pageParam: cursor }) => ({
        ...request,
        query: { ...request.query, cursor },
      }),
      providesTags,
      keepUnusedDataFor: 30,
    }),
  }),
});
