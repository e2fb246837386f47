import { api, type TimingChangePage } from './generated/endpoints';

export const { usePageTimingChangesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    pageTimingChanges: build.infiniteQuery<TimingChangePage, { stageId: string }, number | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextBeforeId }) => nextBeforeId,
      },
      query: ({ queryArg, pageParam }) => ({
        url: `/stages/${queryArg.stageId}/changes`,
        params: { beforeId: pageParam },
      }),
      providesTags: ['timing'],
    }),
  }),
});
